import { useMutation, type UseMutationOptions, useQueryClient } from '@tanstack/react-query'

import type { Topic } from '../api/generated/types.gen'
import { invalidateTopics } from '../services/queryClient'
import { showErrorToast } from '../utils/toasts'

export interface ApiMutation<Result, Variables> {
  /** For a form, which shows the failure itself: rejects with it. */
  submit: (variables: Variables) => Promise<Result>
  /** For a button: shows a failure as a toast, and resolves to whether the write succeeded. */
  perform: (variables: Variables) => Promise<boolean>
  isPending: boolean
  /** The variables of the call in progress, to show progress on the right row. */
  pendingVariables: Variables | undefined
}

/** A write that stays pending until the open queries of `changedTopics` show its result. */
export function useApiMutation<Result, Failure, Variables>(
  options: UseMutationOptions<Result, Failure, Variables>,
  changedTopics: Topic[],
): ApiMutation<Result, Variables> {
  const queryClient = useQueryClient()
  const { mutateAsync, isPending, variables } = useMutation({
    ...options,
    // A refusal often means that the screen was out of date, so it refetches too.
    async onSettled(_result, error) {
      const refetch = invalidateTopics(queryClient, changedTopics)
      if (!error) {
        await refetch
      }
    },
  })

  async function perform(performVariables: Variables): Promise<boolean> {
    try {
      await mutateAsync(performVariables)
      return true
    } catch (error) {
      showErrorToast(error)
      return false
    }
  }

  return {
    submit: mutateAsync,
    perform,
    isPending,
    pendingVariables: isPending ? variables : undefined,
  }
}

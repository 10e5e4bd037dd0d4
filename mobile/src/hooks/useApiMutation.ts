import { useMutation, type UseMutationOptions, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'

import type { Topic } from '../api/generated/types.gen'
import { CreateAttempts } from '../services/createAttempts'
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
  const [createAttempts] = useState(() => new CreateAttempts())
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

  function submit(submitVariables: Variables): Promise<Result> {
    return createAttempts.send(submitVariables, mutateAsync)
  }

  async function perform(performVariables: Variables): Promise<boolean> {
    try {
      await submit(performVariables)
      return true
    } catch (error) {
      showErrorToast(error)
      return false
    }
  }

  return {
    submit,
    perform,
    isPending,
    pendingVariables: isPending ? variables : undefined,
  }
}

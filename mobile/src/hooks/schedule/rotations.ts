import { keepPreviousData, useQuery } from '@tanstack/react-query'

import {
  deleteRotationMutation,
  saveRotationMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import { previewRotation } from '../../api/generated/sdk.gen'
import type { RotationUpdate } from '../../api/generated/types.gen'
import { useApiMutation } from '../useApiMutation'

/** The operation is a POST that stores nothing, so it has no generated query options. */
export function useRotationPreview(shiftId: string, body: RotationUpdate) {
  const request = { path: { shift_id: shiftId }, body }
  return useQuery({
    queryKey: [{ _id: 'previewRotation', tags: ['schedule'], ...request }],
    queryFn: async ({ signal }) =>
      (await previewRotation({ ...request, signal, throwOnError: true })).data,
    placeholderData: keepPreviousData,
  })
}

export function useSaveRotation() {
  return useApiMutation(saveRotationMutation(), ['schedule'])
}

export function useDeleteRotation() {
  return useApiMutation(deleteRotationMutation(), ['schedule'])
}

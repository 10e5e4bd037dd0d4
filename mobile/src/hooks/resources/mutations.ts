import {
  acknowledgeResourceMutation,
  createResourceMutation,
  deleteResourceMutation,
  renameResourceFolderMutation,
  updateResourceMutation,
  withdrawResourceAcknowledgementMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import { useApiMutation } from '../useApiMutation'

export function useCreateResource() {
  return useApiMutation(createResourceMutation(), ['resources'])
}

export function useUpdateResource() {
  return useApiMutation(updateResourceMutation(), ['resources'])
}

export function useDeleteResource() {
  return useApiMutation(deleteResourceMutation(), ['resources'])
}

export function useRenameResourceFolder() {
  return useApiMutation(renameResourceFolderMutation(), ['resources'])
}

export function useAcknowledgeResource() {
  return useApiMutation(acknowledgeResourceMutation(), ['resources'])
}

export function useWithdrawAcknowledgement() {
  return useApiMutation(withdrawResourceAcknowledgementMutation(), ['resources'])
}

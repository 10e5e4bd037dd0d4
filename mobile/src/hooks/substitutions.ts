import { useQuery } from '@tanstack/react-query'

import {
  acceptSubstitutionRequestMutation,
  createSubstitutionRequestMutation,
  listSubstitutionRequestsOptions,
  withdrawSubstitutionRequestMutation,
} from '../api/generated/@tanstack/react-query.gen'
import { PERSISTED } from '../services/queryPersistence'
import { useApiMutation } from './useApiMutation'

export function useSubstitutionRequests() {
  return useQuery({ ...listSubstitutionRequestsOptions(), ...PERSISTED })
}

export function useCreateSubstitutionRequest() {
  return useApiMutation(createSubstitutionRequestMutation(), ['schedule'])
}

export function useWithdrawSubstitutionRequest() {
  return useApiMutation(withdrawSubstitutionRequestMutation(), ['schedule'])
}

export function useAcceptSubstitutionRequest() {
  return useApiMutation(acceptSubstitutionRequestMutation(), ['schedule'])
}

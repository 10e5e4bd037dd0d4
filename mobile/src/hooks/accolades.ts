import { useQuery } from '@tanstack/react-query'

import {
  createAccoladeMutation,
  deleteAccoladeMutation,
  grantAccoladeMutation,
  listAccoladesOptions,
  listOwnAccoladesOptions,
  revokeAccoladeMutation,
  updateAccoladeMutation,
} from '../api/generated/@tanstack/react-query.gen'
import type { Topic } from '../api/generated/types.gen'
import { PERSISTED } from '../services/queryPersistence'
import { useApiMutation } from './useApiMutation'

// Members list their accolades, and shifts warn about them.
const CHANGED_TOPICS: Topic[] = ['accolades', 'members', 'schedule']

/** The accolades that the church has defined, by name. */
export function useAccolades() {
  return useQuery({ ...listAccoladesOptions(), ...PERSISTED })
}

export function useOwnAccolades() {
  return useQuery({ ...listOwnAccoladesOptions(), ...PERSISTED })
}

export function useCreateAccolade() {
  return useApiMutation(createAccoladeMutation(), ['accolades'])
}

export function useUpdateAccolade() {
  return useApiMutation(updateAccoladeMutation(), CHANGED_TOPICS)
}

export function useDeleteAccolade() {
  return useApiMutation(deleteAccoladeMutation(), CHANGED_TOPICS)
}

export function useGrantAccolade() {
  return useApiMutation(grantAccoladeMutation(), CHANGED_TOPICS)
}

export function useRevokeAccolade() {
  return useApiMutation(revokeAccoladeMutation(), CHANGED_TOPICS)
}

import {
  proposeAutoFillMutation,
  publishAutoFillMutation,
} from '../api/generated/@tanstack/react-query.gen'
import { useApiMutation } from './useApiMutation'

// A proposal of thousands of slots is slow to solve, and to transfer on a weak signal.
const AUTO_FILL_TIMEOUT_MS = 120_000

export function useProposeAutoFill() {
  return useApiMutation(proposeAutoFillMutation({ timeout: AUTO_FILL_TIMEOUT_MS }), [])
}

export function usePublishAutoFill() {
  return useApiMutation(publishAutoFillMutation({ timeout: AUTO_FILL_TIMEOUT_MS }), ['schedule'])
}

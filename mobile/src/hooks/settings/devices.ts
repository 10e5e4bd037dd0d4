import { useQuery } from '@tanstack/react-query'

import {
  listDevicesOptions,
  signOutDeviceMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import { useApiMutation } from '../useApiMutation'

export function useDevices() {
  // A sign-in on another phone sends no event, so each visit fetches the list.
  return useQuery({ ...listDevicesOptions(), staleTime: 0 })
}

export function useSignOutDevice() {
  return useApiMutation(signOutDeviceMutation(), ['account'])
}

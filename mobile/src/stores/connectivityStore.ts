import { create } from 'zustand'

/** `isOnline` means that the server answers, not only that the phone has a network. */
export const useConnectivityStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }))

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline)
}

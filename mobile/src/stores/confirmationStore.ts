import { create } from 'zustand'

export interface Confirmation {
  title: string
  /** Names the consequence. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface ConfirmationState {
  request: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
  /** The mounted `ConfirmationHost`s, oldest first. */
  hostIds: string[]
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  request: null,
  hostIds: [],
}))

/** Shows a dialog, and resolves to whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false)
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...confirmation, resolve } })
  })
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed)
  useConfirmationStore.setState({ request: null })
}

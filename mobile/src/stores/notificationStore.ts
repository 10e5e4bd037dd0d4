import { create } from 'zustand'

import type { NotificationPermission } from '../device/notifications'

interface NotificationState {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null
  /** True while the latest attempt to register the push token has failed. */
  hasRegistrationFailed: boolean
  /** Lasts until the next launch. */
  isPromptDismissed: boolean
}

export const useNotificationStore = create<NotificationState>(() => ({
  permission: null,
  hasRegistrationFailed: false,
  isPromptDismissed: false,
}))

export function dismissNotificationPrompt(): void {
  useNotificationStore.setState({ isPromptDismissed: true })
}

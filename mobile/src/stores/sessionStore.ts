import { create } from 'zustand'

import type { AccountRead } from '../api/generated/types.gen'

interface SessionState {
  isRestored: boolean
  token: string | null
  account: AccountRead | null
  /** True when the server ended the session, so that the sign-in screen can say why it shows. */
  wasExpired: boolean
}

/** Only `services/session` writes this store. */
export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  account: null,
  wasExpired: false,
}))

import type { OwnMembershipRead } from '../../api/generated/types.gen'
import { useSessionStore } from '../../stores/sessionStore'
import type { SessionService } from '../session'

/** Adopts the part of the signed-in membership that a response carried. */
export async function applyMembershipChange(
  session: SessionService,
  change: Pick<OwnMembershipRead, 'id'> & Partial<OwnMembershipRead>,
): Promise<void> {
  const { account } = useSessionStore.getState()
  // The response can arrive after another user has signed in.
  if (account?.membership?.id === change.id) {
    await session.applyAccount({ ...account, membership: { ...account.membership, ...change } })
  }
}

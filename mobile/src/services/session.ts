import { getErrorCode, isTransientError } from '../api/errors'
import { readAccount, signOut } from '../api/generated/sdk.gen'
import type { AccountRead } from '../api/generated/types.gen'
import { answerConfirmation } from '../stores/confirmationStore'
import { useSessionStore } from '../stores/sessionStore'
import type { AppServices } from './appServices'
import { discardSecretsOfEarlierInstall, wipeCache, wipeUserData } from './localData'
import { restoreQueries } from './queryPersistence'
import { createSerialQueue } from './serialQueue'

// In the durable area: it says whose unsent work the phone holds, even after the session expired.
const ACCOUNT_KEY = 'account'

/** The life of a sign-in, and what each change of it deletes from the phone. */
export class SessionService {
  // A change takes several storage operations, and must not interleave with another change.
  private readonly runInOrder = createSerialQueue()
  // Responses can arrive out of order. An account is adopted only if its sequence is the highest.
  private lastIssuedSequence = 0
  private lastAdoptedSequence = 0

  constructor(
    private readonly services: Pick<AppServices, 'device' | 'outbox' | 'queryClient' | 'storage'>,
  ) {}

  /** Resumes the stored session without the network, so that the app opens offline. */
  async restore(): Promise<void> {
    const { device, outbox, queryClient, storage } = this.services
    try {
      await discardSecretsOfEarlierInstall(this.services)
      const token = await device.secureStore.getSecret('sessionToken')
      const account = await storage.durable.read<AccountRead>(ACCOUNT_KEY)
      if (token && account) {
        await restoreQueries(queryClient, storage.cache).catch(device.crashReporter.reportError)
        await outbox.load()
        useSessionStore.setState({ token, account })
      }
    } finally {
      useSessionStore.setState({ isRestored: true })
    }
  }

  async signIn(token: string): Promise<void> {
    const { device, outbox, storage } = this.services
    const { data: account } = await readAccount({ auth: token })
    await this.runInOrder(async () => {
      // An unreadable account means a lost key, and then nothing that is stored can be read.
      const previous = await storage.durable.read<AccountRead>(ACCOUNT_KEY).catch(() => null)
      await this.wipeInaccessibleData(previous, account)
      storage.cache.setWritable(true)
      storage.durable.setWritable(true)
      await storage.durable.write(ACCOUNT_KEY, account)
      await device.secureStore.setSecret('sessionToken', token)
      await outbox.load()
      useSessionStore.setState({ token, account, wasExpired: false })
      outbox.retryPending()
    })
  }

  /** Works offline: the server learns of it from `revokeSignedOutToken`. */
  async signOut(): Promise<void> {
    const { device, storage } = this.services
    await this.runInOrder(async () => {
      const { token } = useSessionStore.getState()
      if (token) {
        await device.secureStore.setSecret('signedOutToken', token)
      }
      await device.secureStore.deleteSecret('sessionToken')
      this.endSession({ wasExpired: false })
      storage.durable.setWritable(false)
      await wipeUserData(this.services)
    })
    void this.revokeSignedOutToken()
  }

  /** Handles a token that the server no longer accepts. Unsent work waits for the next sign-in. */
  expire(): Promise<void> {
    const { token } = useSessionStore.getState()
    return this.runInOrder(async () => {
      if (isCurrentToken(token)) {
        this.endSession({ wasExpired: true })
        await this.services.device.secureStore.deleteSecret('sessionToken')
        await wipeCache(this.services)
      }
    })
  }

  /** Reads the account from the server. Offline, the stored account stays in use. */
  async refreshAccount(): Promise<void> {
    const { token } = useSessionStore.getState()
    if (!token) {
      return
    }
    const sequence = ++this.lastIssuedSequence
    const { data: account } = await readAccount({ throwOnError: false })
    if (account) {
      await this.adoptAccount(account, token, sequence)
    }
  }

  /** Adopts the account that a response carried, unless its user has since signed out. */
  async applyAccount(account: AccountRead): Promise<void> {
    const { token, account: current } = useSessionStore.getState()
    if (current?.id === account.id) {
      await this.adoptAccount(account, token, ++this.lastIssuedSequence)
    }
  }

  async revokeSignedOutToken(): Promise<void> {
    const { secureStore } = this.services.device
    const token = await secureStore.getSecret('signedOutToken')
    if (!token) {
      return
    }
    try {
      await signOut({ auth: token })
    } catch (error) {
      if (isTransientError(error) && getErrorCode(error) !== 'unauthenticated') {
        return
      }
    }
    await secureStore.deleteSecret('signedOutToken')
  }

  private endSession({ wasExpired }: { wasExpired: boolean }): void {
    const { outbox, queryClient, storage } = this.services
    useSessionStore.setState({ token: null, account: null, wasExpired })
    // The dialog is outside the navigator, and would stay over the sign-in screen.
    answerConfirmation(false)
    outbox.unload()
    queryClient.clear()
    storage.cache.setWritable(false)
  }

  private adoptAccount(
    account: AccountRead,
    token: string | null,
    sequence: number,
  ): Promise<void> {
    const { outbox, storage } = this.services
    return this.runInOrder(async () => {
      if (!isCurrentToken(token) || sequence < this.lastAdoptedSequence) {
        return
      }
      this.lastAdoptedSequence = sequence
      const previous = useSessionStore.getState().account
      await this.wipeInaccessibleData(previous, account)
      if (!hasSameOwner(previous, account)) {
        answerConfirmation(false)
        await outbox.load()
      }
      useSessionStore.setState({ account })
      await storage.durable.write(ACCOUNT_KEY, account)
    })
  }

  private async wipeInaccessibleData(
    previous: AccountRead | null,
    account: AccountRead,
  ): Promise<void> {
    if (!hasSameOwner(previous, account)) {
      await wipeUserData(this.services)
    } else if (!hasSameAccess(previous, account)) {
      await wipeCache(this.services)
    }
  }
}

function isCurrentToken(token: string | null): boolean {
  return token !== null && token === useSessionStore.getState().token
}

function hasSameOwner(previous: AccountRead | null, { id, membership }: AccountRead): boolean {
  return previous?.id === id && previous.membership?.id === membership?.id
}

function hasSameAccess(previous: AccountRead | null, { membership }: AccountRead): boolean {
  return (
    previous?.membership?.role === membership?.role &&
    previous?.membership?.church.shareReportsTeamWide === membership?.church.shareReportsTeamWide
  )
}

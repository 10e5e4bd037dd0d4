import { getErrorCode, isTransientError } from '../api/errors'
import { readAccount, signOut } from '../api/generated/sdk.gen'
import type { AccountRead } from '../api/generated/types.gen'
import { useSessionStore } from '../stores/sessionStore'
import type { AppServices } from './appServices'
import { discardSecretsOfEarlierInstall, wipeCache, wipeUserData } from './localData'
import { restoreQueries } from './queryPersistence'

// In the durable area: it says whose unsent work the phone holds, even after the session expired.
const ACCOUNT_KEY = 'account'

/** The life of a sign-in, and what each change of it deletes from the phone. */
export class SessionService {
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
    const { data: account } = await readAccount({ auth: token })
    await this.storeAccount(account)
    await this.services.device.secureStore.setSecret('sessionToken', token)
    await this.services.outbox.load()
    useSessionStore.setState({ token, account, wasExpired: false })
  }

  /** Works offline: the server learns of it from `revokeSignedOutToken`. */
  async signOut(): Promise<void> {
    const { secureStore } = this.services.device
    const { token } = useSessionStore.getState()
    if (token) {
      await secureStore.setSecret('signedOutToken', token)
    }
    await secureStore.deleteSecret('sessionToken')
    useSessionStore.setState({ token: null, account: null, wasExpired: false })
    await wipeUserData(this.services)
    void this.revokeSignedOutToken()
  }

  /** Handles a token that the server no longer accepts. Unsent work waits for the next sign-in. */
  async expire(): Promise<void> {
    useSessionStore.setState({ token: null, account: null, wasExpired: true })
    this.services.outbox.unload()
    await this.services.device.secureStore.deleteSecret('sessionToken')
    await wipeCache(this.services)
  }

  /** Reads the account from the server. Offline, the stored account stays in use. */
  async refreshAccount(): Promise<void> {
    const { token } = useSessionStore.getState()
    if (!token) {
      return
    }
    const { data: account } = await readAccount({ throwOnError: false })
    if (account && useSessionStore.getState().token === token) {
      await this.applyAccount(account)
    }
  }

  /** Adopts the account that a response carried. */
  async applyAccount(account: AccountRead): Promise<void> {
    await this.storeAccount(account)
    useSessionStore.setState({ account })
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

  private async storeAccount(account: AccountRead): Promise<void> {
    const { durable } = this.services.storage
    // An unreadable account means a lost key, and then nothing that is stored can be read.
    const previous = await durable.read<AccountRead>(ACCOUNT_KEY).catch(() => null)
    if (!previous || getOwnerKey(previous) !== getOwnerKey(account)) {
      await wipeUserData(this.services)
    } else if (getAccessKey(previous) !== getAccessKey(account)) {
      await wipeCache(this.services)
    }
    await durable.write(ACCOUNT_KEY, account)
  }
}

function getOwnerKey({ id, membership }: AccountRead): string {
  return `${id} ${membership?.id}`
}

function getAccessKey({ membership }: AccountRead): string {
  return `${membership?.role} ${membership?.church.shareReportsTeamWide}`
}

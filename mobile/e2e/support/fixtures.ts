import { randomUUID } from 'node:crypto'
import path from 'node:path'

import { type BrowserContext, test as baseTest, expect } from '@playwright/test'

import { Phone } from './Phone'

export const SAMPLE_PHOTO_PATH = path.join(__dirname, '../../assets/icon.png')

interface Fixtures {
  /** Opens a freshly installed app. */
  openPhone: () => Promise<Phone>
  /**
   * Opens a phone signed in to this test's own demo church: `dana` is its admin, `omar` a leader,
   * and `maria` and `jon` are members. The first call decides whether the church has content.
   */
  signInAs: (firstName: string, options?: { withContent: boolean }) => Promise<Phone>
}

export const test = baseTest.extend<Fixtures>({
  async openPhone({ browser }, provide) {
    const contexts: BrowserContext[] = []
    const uncaughtErrors: Error[] = []
    await provide(async () => {
      const context = await browser.newContext()
      contexts.push(context)
      const phone = new Phone(await context.newPage())
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error))
      await phone.launch()
      return phone
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(uncaughtErrors).toEqual([])
  },

  async signInAs({ openPhone }, provide) {
    const demoKey = randomUUID().slice(0, 6)
    await provide(async (firstName, options) => {
      const phone = await openPhone()
      await phone.page.route('**/dev/login', (route) =>
        route.continue({ postData: { firstName, demoKey, ...options } }),
      )
      await phone.tap('Member')
      await expect(phone.findControl('More')).toBeVisible({ timeout: 60_000 })
      return phone
    })
  },
})

export { expect }

import { expect, type Locator, type Page, type WebSocketRoute } from '@playwright/test'

/** A string matches the whole text; use a RegExp for a part of it. */
type Text = string | RegExp

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const

/** One user's phone. Its locators skip the screens that are behind the current one. */
export class Phone {
  private isConnected = true
  private readonly sockets: WebSocketRoute[] = []

  constructor(readonly page: Page) {}

  async launch(): Promise<void> {
    await this.page.routeWebSocket(/socket\.io/, (socket) => {
      if (!this.isConnected) {
        return socket.close()
      }
      socket.connectToServer()
      this.sockets.push(socket)
    })
    await this.page.route('**/*', (route) => {
      const isApiRequest = ['xhr', 'fetch'].includes(route.request().resourceType())
      return isApiRequest && !this.isConnected ? route.abort() : route.fallback()
    })
    await this.page.goto('/')
  }

  /** Cuts or restores the signal. The app itself still loads, as on a phone. */
  async setConnected(isConnected: boolean): Promise<void> {
    this.isConnected = isConnected
    if (!isConnected) {
      await Promise.all(this.sockets.splice(0).map((socket) => socket.close()))
    }
  }

  /** Kills the app and opens it again. */
  async restart(): Promise<void> {
    await this.page.reload()
  }

  /** Sets a value that a device fake reads, such as `notificationPermission`. */
  async setFakeState(name: string, value: string): Promise<void> {
    await this.page.evaluate((entry) => localStorage.setItem(entry.name, entry.value), {
      name,
      value,
    })
  }

  findText(text: Text): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  /** The last match is the one in front, such as a dialog's button. */
  findControl(name: Text): Locator {
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((controls, control) => controls.or(control))
      .last()
  }

  findField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last()
  }

  /** Taps each control in turn. A row's name is all of its text, so match its start: `/^Members/`. */
  async tap(...names: Text[]): Promise<void> {
    for (const name of names) {
      await this.findControl(name).click()
    }
  }

  async type(label: string, text: string): Promise<void> {
    await this.findField(label).fill(text)
  }

  /** Opens a date or time control, and picks `2027-01-17` or `09:00`. */
  async pickDateTime(name: Text, value: string): Promise<void> {
    await this.tap(name)
    await this.page.getByLabel('Picker value').fill(value)
    await this.tap('Done')
  }

  /** Taps a control that opens the photo library or the file picker, and picks `files`. */
  async pickFiles(name: Text, files: Parameters<Locator['setInputFiles']>[0]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser')
    await this.tap(name)
    await (await fileChooser).setFiles(files)
  }

  async expectText(text: Text): Promise<void> {
    await expect(this.findText(text).first()).toBeVisible()
  }

  async expectNoText(text: Text): Promise<void> {
    await expect(this.findText(text)).toHaveCount(0)
  }

  /** Calls the API as this phone's user, to arrange a test or to check the server's answer. */
  async callApi(method: string, path: string, data?: object) {
    const token = await this.page.evaluate(() => localStorage.getItem('secret:sessionToken'))
    return this.page.request.fetch(path, {
      method,
      data,
      headers: { Authorization: `Bearer ${token}` },
    })
  }
}

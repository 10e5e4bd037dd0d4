import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import type { Phone } from './Phone'

export function generateEmail(): string {
  return `pat.${randomUUID().slice(0, 8)}@example.org`
}

export async function requestCode(phone: Phone, email: string): Promise<string> {
  await phone.type('E-mail', email)
  await phone.tap('Send code')
  await phone.expectText('Check your e-mail')
  const response = await phone.page.request.get('/dev/mail', { params: { recipient: email } })
  const mail: { subject: string }[] = await response.json()
  return mail[mail.length - 1].subject.slice(0, 6)
}

/** Signs a new user in by e-mailed code, as far as Join church. */
export async function signUp(phone: Phone, email: string, name: string): Promise<void> {
  await phone.type('Code', await requestCode(phone, email))
  await phone.type('Your name', name)
  await phone.tap('Continue')
  await phone.expectText('Join your church')
}

/** Signs up a director and creates their church, in the phone's time zone. */
export async function createChurch(phone: Phone, churchName = 'Hillside Chapel'): Promise<void> {
  await signUp(phone, generateEmail(), 'Alex Morgan')
  await phone.tap(/^Starting a team/)
  await phone.type('Church name', churchName)
  await phone.tap('Create church')
  await expect(phone.findControl('More')).toBeVisible()
}

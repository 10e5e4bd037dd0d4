import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import type { Phone } from './Phone'

export const NARRATIVE = 'Mr O’Dell fell by the café and hurt his wrist.'

/** Fills in what submitting requires, on an open form. */
export async function fillReport(phone: Phone, narrative = NARRATIVE): Promise<void> {
  await phone.type('What happened', narrative)
  await phone.tap('Medical', 'High')
  await phone.type('Location (optional)', 'Lobby steps')
}

export async function openIncidents(phone: Phone): Promise<void> {
  await phone.tap('More', /^Incidents/)
}

/** Files a report through the API. */
export async function fileReport(phone: Phone, content: object): Promise<void> {
  const defaults = await (await phone.callApi('GET', '/incidents/form-defaults')).json()
  const { occurredAt, campusId } = defaults
  const response = await phone.callApi('POST', `/incidents/${randomUUID()}/submit`, {
    baseRevision: 0,
    revision: 1,
    content: {
      occurredAt,
      campusId,
      category: 'other',
      severity: 1,
      narrative: NARRATIVE,
      ...content,
    },
  })
  expect(response.status()).toBe(200)
}

export async function listServerIncidents(phone: Phone, query: string) {
  const response = await phone.callApi('GET', `/incidents?${query}`)
  const page: { items: { id: string; excerpt: string; photoCount: number; revision: number }[] } =
    await response.json()
  return page.items
}

import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'

import type { Phone } from './Phone'

export async function postAnnouncement(leader: Phone, title: string): Promise<void> {
  const response = await leader.callApi('POST', '/announcements', {
    id: randomUUID(),
    title,
    body: 'Ask a leader if you have questions.',
    campusId: null,
  })
  expect(response.status()).toBe(201)
}

import { randomUUID } from 'node:crypto'

import { expect, type Locator } from '@playwright/test'

import type { Phone } from '../support/Phone'

/** Creates tasks so that To-Do lists them in the given order, and returns their ids. */
export async function createTasks(phone: Phone, tasks: object[]): Promise<string[]> {
  const bodies = tasks.map((task) => ({ ...task, id: randomUUID() }))
  for (const body of [...bodies].reverse()) {
    await expect(await phone.callApi('POST', '/tasks', body)).toBeOK()
  }
  return bodies.map(({ id }) => id)
}

export function findCard({ page }: Phone, column: string, title: string): Locator {
  return page.getByRole('group', { name: column, exact: true }).getByText(title, { exact: true })
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await expect(locator).toBeVisible()
  const { x, y, width, height } = (await locator.boundingBox())!
  return { x: x + width / 2, y: y + height / 2 }
}

/** Presses a card until it lifts. The caller moves and releases the mouse. */
export async function liftCard({ page }: Phone, card: Locator): Promise<void> {
  await card.hover()
  await page.mouse.down()
  await expect(page.getByTestId('liftedCard')).toBeVisible()
}

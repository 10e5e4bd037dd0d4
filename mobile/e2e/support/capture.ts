import path from 'node:path'

import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

import type { Phone } from './Phone'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots')
const SETTLE_TIME_MS = 300

/** Saves the current screen in light and dark, and checks it with axe. */
export async function captureScreen({ page }: Phone, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(SETTLE_TIME_MS)
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`) })
  }
  const hasDialog = (await page.getByRole('dialog').count()) > 0
  const { violations } = await new AxeBuilder({ page })
    .include(hasDialog ? '[role=dialog]' : 'body')
    .withTags(['wcag2a', 'wcag2aa'])
    // A phone scrolls by touch, so this keyboard rule does not apply.
    .disableRules(['scrollable-region-focusable'])
    .analyze()
  const problems = violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
  )
  expect.soft(problems, `Accessibility of ${name}`).toEqual([])
}

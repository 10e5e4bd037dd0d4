import { fireEvent, screen } from '@testing-library/react-native'

import type { IncidentMonthSummary } from '../../src/api/generated/types.gen'
import { IncidentTrendSection } from '../../src/screens/operationsSummary/IncidentTrendSection'
import { SlotFillSection } from '../../src/screens/operationsSummary/SlotFillSection'
import { renderScreen } from '../support/renderScreen'
import { launchServices } from '../support/services'

const MONTHS: IncidentMonthSummary[] = [
  { firstDay: '2026-12-01', totalCount: 1, categories: [{ category: 'theft', count: 1 }] },
  { firstDay: '2027-01-01', totalCount: 2, categories: [{ category: 'medical', count: 2 }] },
]

test('choosing a month narrows the incident count to it', async () => {
  renderScreen(await launchServices(), () => <IncidentTrendSection months={MONTHS} />)
  expect(await screen.findByText('3 incidents')).toBeOnTheScreen()

  fireEvent.press(screen.getByRole('button', { name: 'Period: Last 12 months' }))
  fireEvent.press(screen.getByText('December 2026'))

  expect(await screen.findByText('1 incident')).toBeOnTheScreen()
})

test('a period with one open slot does not round up to 100%', async () => {
  const slots = { slotCount: 400, acceptedCount: 399 }

  renderScreen(await launchServices(), () => (
    <SlotFillSection upcoming={{ slotCount: 0, acceptedCount: 0 }} past={slots} />
  ))

  expect(screen.getByText('399 of 400 · 99%')).toBeOnTheScreen()
})

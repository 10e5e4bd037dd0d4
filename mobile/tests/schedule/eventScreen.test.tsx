import { screen } from '@testing-library/react-native'

import type { CandidateRead, ShiftRead } from '../../src/api/generated/types.gen'
import { EventScreen } from '../../src/screens/schedule/EventScreen'
import { fakeServer, matchPath } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { buildCandidate, buildEvent, buildShift } from './factories'
import { pressButtons } from './support'

const MISSING_CPR = { kind: 'missing_accolade', accoladeName: 'CPR' } as const

async function renderEvent(shift: Partial<ShiftRead>): Promise<void> {
  const event = buildEvent({ shifts: [buildShift(shift)] })
  fakeServer.onGet(matchPath('/events/event-1')).reply(200, event)
  renderScreen(await signIn(await launchServices()), EventScreen, { eventId: event.id })
  await screen.findByText('Medical')
}

async function chooseCandidate(candidate: CandidateRead): Promise<void> {
  fakeServer.onGet(matchPath('/shifts/shift-1/candidates')).reply(200, {
    roleName: 'Medical',
    startsAt: buildEvent().startsAt,
    requiredAccoladeNames: ['CPR'],
    slotCount: 2,
    openCount: 2,
    isFull: false,
    candidates: [candidate],
  })
  await renderEvent({ canAssign: true })
  await pressButtons('Assign Medical')
  await pressButtons(`Assign ${candidate.name}`)
}

test('an unanswered shift that others have filled says "Shift full"', async () => {
  await renderEvent({ myState: 'assigned', isFull: true, openCount: 0, canDecline: true })

  expect(screen.getByText(/^Shift full/)).toBeOnTheScreen()
})

test('a shift whose slots all await an answer offers to ask someone else too', async () => {
  await renderEvent({ canAssign: true, openCount: 0 })

  expect(screen.getByRole('button', { name: 'Ask someone else too: Medical' })).toBeOnTheScreen()
})

test('a member who cannot take an open slot is told why', async () => {
  await renderEvent({ myWarnings: [MISSING_CPR] })

  expect(screen.getByText('You can’t take this slot. No CPR.')).toBeOnTheScreen()
})

test('taking a slot on own away dates asks first', async () => {
  const away = { kind: 'unavailable', startsOn: '2027-01-17', endsOn: '2027-01-17' } as const
  await renderEvent({ canAccept: true, myWarnings: [away] })

  await pressButtons('Take this slot: Medical')

  expect(screen.getByText('Take this slot anyway?')).toBeOnTheScreen()
  expect(fakeServer.history.post).toHaveLength(0)
})

test('backing out of an override assigns nobody', async () => {
  await chooseCandidate(buildCandidate('Jon Tate', { warnings: [MISSING_CPR] }))

  await pressButtons('Cancel')

  expect(fakeServer.history.post).toHaveLength(0)
})

test('a warning that the picker did not show is never overridden', async () => {
  fakeServer
    .onPost(matchPath('/shifts/shift-1/assignments'))
    .reply(409, { code: 'assignment_warning' })

  await chooseCandidate(buildCandidate('Jon Tate', { warnings: [] }))

  await screen.findByText(/Check their warnings/)
  expect(fakeServer.history.post.map(({ data }) => JSON.parse(data).override)).toEqual([false])
})

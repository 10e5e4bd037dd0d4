import { fireEvent, screen } from '@testing-library/react-native'

import type { OperationsSummaryRead } from '../../src/api/generated/types.gen'
import { OperationsSummaryScreen } from '../../src/screens/operationsSummary/OperationsSummaryScreen'
import { fakeServer } from '../support/fakeServer'
import { findDestination, renderWithDestinations } from '../support/renderWithDestinations'
import { launchServices, signIn } from '../support/services'

const SHIFT = {
  shiftId: 'shift-1',
  eventTitle: 'Morning service',
  roleName: 'Medical',
  campusName: 'Main Campus',
  startsAt: '2027-01-17T09:00:00-06:00',
  endsAt: '2027-01-17T10:15:00-06:00',
}
const ASSIGNMENT = {
  ...SHIFT,
  assignmentId: 'assignment-1',
  campusId: 'campus-1',
  checkInOpensAt: '2027-01-17T08:00:00-06:00',
  isCheckInOpen: false,
  checkedInAt: null,
  phone: null,
}
const EMPTY_SECTION = { count: 0, items: [] }
const NO_SLOTS = { slotCount: 0, acceptedCount: 0 }

function buildPerson(name: string) {
  return { id: `membership-of-${name}`, name, photoUrl: null }
}

const SUMMARY: OperationsSummaryRead = {
  totalCount: 4,
  openShifts: EMPTY_SECTION,
  unansweredAssignments: {
    count: 1,
    items: [{ ...ASSIGNMENT, eventId: 'event-1', person: buildPerson('Jon') }],
  },
  substitutionRequests: {
    count: 1,
    items: [
      {
        ...SHIFT,
        id: 'request-1',
        eventId: 'event-2',
        status: 'open',
        requester: buildPerson('Samuel'),
        note: '',
        alertedCount: 3,
      },
    ],
  },
  unqualifiedAssignments: {
    count: 1,
    items: [{ ...ASSIGNMENT, eventId: 'event-3', person: buildPerson('Omar'), warnings: [] }],
  },
  unreachableMembers: EMPTY_SECTION,
  overdueTasks: EMPTY_SECTION,
  unreviewedIncidents: {
    count: 1,
    items: [
      {
        incidentId: 'incident-1',
        number: '2027-001',
        title: 'Fall on the steps',
        category: 'medical',
        severity: 2,
        occurredAt: '2027-01-10T09:30:00-06:00',
      },
    ],
  },
  incidentMonths: [],
  upcomingSlots: NO_SLOTS,
  pastSlots: NO_SLOTS,
}

test.each([
  ['an unanswered assignment', 'Event', 'Jon', { eventId: 'event-1' }],
  ['a substitution request', 'Event', 'Samuel', { eventId: 'event-2' }],
  ['an unqualified assignment', 'Event', 'Omar', { eventId: 'event-3' }],
  ['an unreviewed incident', 'Incident', 'Fall on the steps', { incidentId: 'incident-1' }],
])('the row of %s opens its %s route', async (_rowKind, name, rowTitle, params) => {
  const services = await signIn(await launchServices())
  fakeServer.onGet().reply(200, SUMMARY)
  renderWithDestinations(services, OperationsSummaryScreen, ['Event', 'Incident'])

  fireEvent.press(await screen.findByText(rowTitle))

  expect(await findDestination()).toEqual({ name, params })
})

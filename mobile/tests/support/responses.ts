import type {
  AvailabilityRead,
  HomeRead,
  IncidentRead,
  IncidentSummaryRead,
  MemberRead,
  OperationsSummaryRead,
} from '../../src/api/generated/types.gen'
import { buildLibrary, buildResource } from '../resources/factories'
import { buildEvent, buildPerson, buildShift, buildSummary } from '../schedule/factories'
import { buildColumns, buildTask } from '../tasks/factories'
import { fakeServer, matchPath } from './fakeServer'

export const NOW = buildSummary().startsAt

const TASK = buildTask('task-1', { title: 'Fix the side door' })
const EMPTY_SECTION = { count: 0, items: [] }
const NO_SLOTS = { slotCount: 0, acceptedCount: 0 }
const NO_SUBSTITUTION_REQUESTS = { own: [], available: [], others: [] }

export function buildMember(memberNumber: number): MemberRead {
  return {
    id: `member-${memberNumber}`,
    name: `Volunteer ${memberNumber}`,
    photoUrl: null,
    email: `volunteer${memberNumber}@example.org`,
    phone: '',
    role: 'member',
    status: 'active',
    campusIds: [],
    accolades: [],
    invite: null,
  }
}

const HOME: HomeRead = {
  currentDuty: null,
  nextShifts: [],
  substitutionRequests: NO_SUBSTITUTION_REQUESTS,
  openTasks: [buildTask('task-2', { title: 'Charge the radios' })],
  unreadChannels: [],
  announcements: [],
  alerts: [],
  unreadAlertCount: 0,
  setupProgress: null,
}

const REPORT_FIELDS = {
  number: '2027-001',
  displayTitle: 'Fall on the steps',
  occurredAt: NOW,
  campusName: 'Main Campus',
  category: 'medical',
  severity: 2,
} as const

const REPORT_SUMMARY: IncidentSummaryRead = {
  ...REPORT_FIELDS,
  id: 'report-1',
  state: 'submitted',
  excerpt: '',
  photoCount: 0,
  author: buildPerson('Omar'),
  updatedAt: NOW,
  revision: 1,
}

const REPORT: IncidentRead = {
  id: 'report-1',
  state: 'submitted',
  snapshot: {
    ...REPORT_FIELDS,
    title: '',
    campusId: 'campus-1',
    shift: null,
    location: '',
    narrative: 'A visitor slipped.',
    peopleInvolved: '',
    photoIds: [],
    submittedAt: NOW,
    submitterId: 'Omar',
    submitterName: 'Omar',
  },
  submitter: buildPerson('Omar'),
  photos: [],
  followUps: [],
  closedAt: null,
  closedBy: null,
  audience: { isTeamWide: false, readerCount: 2 },
  canReview: true,
  isLinkedToWatchlist: false,
}

const AVAILABILITY: AvailabilityRead = { weeks: [], monthlyMaximum: null, unavailabilities: [] }

const OPERATIONS_SUMMARY: OperationsSummaryRead = {
  totalCount: 0,
  openShifts: EMPTY_SECTION,
  unansweredAssignments: EMPTY_SECTION,
  substitutionRequests: EMPTY_SECTION,
  unqualifiedAssignments: EMPTY_SECTION,
  unreachableMembers: EMPTY_SECTION,
  overdueTasks: EMPTY_SECTION,
  unreviewedIncidents: EMPTY_SECTION,
  incidentMonths: [],
  upcomingSlots: NO_SLOTS,
  pastSlots: NO_SLOTS,
}

function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null }
}

const RESPONSES_BY_PATH = {
  '/accolades': [],
  '/alerts/unread-count': { unreadCount: 0 },
  '/campuses': [],
  '/duty/roster': [],
  '/emergencies/active': [],
  '/events': buildPage(buildSummary()),
  '/events/calendar': [buildSummary()],
  '/events/event-1': buildEvent({
    editScopes: ['this'],
    shifts: [
      buildShift({ editScopes: ['this'], canAccept: true, canAssign: true, canRotate: true }),
    ],
  }),
  '/home': HOME,
  '/incidents': buildPage(REPORT_SUMMARY),
  '/incidents/counts': { draftCount: 0, openCount: 1 },
  '/incidents/form-defaults': {
    occurredAt: NOW,
    campusId: null,
    shiftId: null,
    campuses: [],
    shifts: [],
    audience: REPORT.audience,
  },
  '/incidents/report-1': REPORT,
  '/me/accolades': [],
  '/me/alert-preferences': [{ kind: 'task', isEnabled: true, isEnabledByChurch: true }],
  '/me/availability': AVAILABILITY,
  '/members': buildPage(buildMember(1)),
  '/members/member-1': buildMember(1),
  '/operations-summary': OPERATIONS_SUMMARY,
  '/resources/offline': buildLibrary(buildResource({ canEdit: true })),
  '/resources/resource-1/training': { trained: [], outdated: [], untrained: [] },
  '/substitution-requests': NO_SUBSTITUTION_REQUESTS,
  '/tasks/board': { columns: buildColumns([TASK]) },
  '/tasks/task-1': TASK,
  '/teammates': [],
}

/** Answers what the main screens read, except for chat, which `FakeChatServer` serves. */
export function serveMainScreens(): void {
  fakeServer.onGet(/\/incidents\?.*tab=drafts/).reply(200, buildPage())
  for (const [path, body] of Object.entries(RESPONSES_BY_PATH)) {
    fakeServer.onGet(matchPath(path)).reply(200, body)
  }
}

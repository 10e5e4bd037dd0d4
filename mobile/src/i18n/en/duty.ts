export const duty = {
  title: 'On duty',
  startsIn: '{{day}} · Starts in {{count}} min',
  underWay: 'Under way now',
  onDutySince: 'On duty since {{time}}',
  checkIn: 'Check in',
  checkInPerson: 'Check in {{name}}',
  checkedIn: 'You’re checked in',
  seeRoster: 'See who’s on duty',
  rosterSummary: '{{checkedInCount}} of {{totalCount}} checked in',
  noShift: 'Nobody is on duty at your campus',
  rosterLink: 'On duty now',
  ownCampuses: 'My campuses',
  checkedInSection: 'Checked in ({{count}})',
  expectedSection: 'Not checked in yet ({{count}})',
  checkedInAt: 'Checked in {{time}}',
  call: 'Call {{name}}',
  undo: 'Undo check-in',
  undoDescription: 'No longer shown as on duty, or alerted first when someone needs help.',
  emptyTitle: 'Nobody is on duty',
  emptyMessage: 'People show here from an hour before their shift until it ends.',
}

export const dutyErrors = {
  check_in_closed: 'This shift has ended, so check-in is closed.',
  check_in_not_open: 'Check-in opens an hour before the shift.',
}

export const campuses = {
  title: 'Campuses',
  add: 'Add campus',
  editTitle: 'Edit campus',
  name: 'Campus name',
  address: 'Street address',
  addressHint: 'Shown in an emergency, to read out to the dispatcher.',
  noAddress: 'No street address yet',
  saved: 'Campus saved.',
  archived: 'Archived',
  archivedNotice: 'This campus is archived. Restore it to use it for anything new.',
  archive: 'Archive campus',
  archiveTitle: 'Archive {{name}}?',
  archiveMessage:
    'It can’t be chosen for anything new. Its events, tasks and reports stay, and you can restore it later.',
  restore: 'Restore campus',
}

export const campusesErrors = {
  campus_limit: 'A church can have at most 100 campuses.',
  campus_name_taken: 'Another campus already has this name. It may be an archived one.',
  last_campus: 'A church needs at least one campus. Add another before you archive this one.',
}

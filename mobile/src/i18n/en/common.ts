export const common = {
  add: 'Add',
  allCampuses: 'All campuses',
  back: 'Back',
  campus: 'Campus',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  moreOptions: 'More options',
  remove: 'Remove',
  retry: 'Retry',
  save: 'Save',
  search: 'Search',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
}

export const tabs = {
  Home: 'Home',
  Schedule: 'Schedule',
  Tasks: 'Tasks',
  Chat: 'Chat',
  More: 'More',
  withUnread: '{{title}}, {{count}} unread',
}

export const roles = { admin: 'Admin', leader: 'Leader', member: 'Member' }

export const menu = {
  incidents: 'Incidents',
  resources: 'Resources',
  availability: 'My availability',
  forLeaders: 'For leaders',
  members: 'Members',
  watchlist: 'Watchlist',
  operationsSummary: 'Readiness',
  settings: 'Settings',
}

export const states = {
  clearFilters: 'Clear search and filters',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your drafts and unsent messages are still on this phone.',
  crashRecover: 'Reopen Watchpost',
  crashEmergency: 'If you need help now, use your radio or call emergency services.',
  errorTitle: 'This didn’t load',
  goBack: 'Go back',
  noAccessTitle: 'No access',
  noAccessMessage: 'Your role doesn’t include this. Ask your team’s admin if you need it.',
  noResultsTitle: 'Nothing matches',
  noResultsMessage: 'Try something different, or start over.',
  notFoundTitle: 'No longer here',
  notFoundMessage: 'It may have been removed or cancelled.',
  offlineBanner: 'You’re offline. Showing what was saved.',
  offlineTitle: 'Not available offline',
  offlineMessage: 'This will load by itself when your signal returns.',
  retryNextPage: 'Couldn’t load more. Retry',
}

export const forms = {
  characterCount: '{{length, number}} of {{limit, number}}',
  choose: 'Choose',
  chooseDate: 'Choose a date',
  chooseTime: 'Choose a time',
  clear: 'Clear {{label}}',
  dateOf: '{{label}}, date',
  timeOf: '{{label}}, time',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  discard: 'Discard changes',
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you entered here will be lost.',
  keepEditing: 'Keep editing',
  offline: 'You’re offline. You can save once you’re back.',
  chooseOne: 'Choose one.',
  invalid: 'Check this for a typing mistake.',
  invalidEmail: 'Enter an e-mail address, like name@example.org.',
  required: 'This is needed.',
  tooBig: {
    list: 'Choose at most {{count}}.',
    number: 'Enter {{count, number}} or less.',
    text: 'Use at most {{count, number}} characters.',
  },
  tooSmall: {
    list: 'Choose at least {{count}}.',
    number: 'Enter {{count, number}} or more.',
    text: 'Use at least {{count, number}} characters.',
  },
}

export const photos = {
  add: 'Add photo',
  choose: 'Choose from library',
  open: 'Open photo {{number}}',
  photo: 'Photo',
  remove: 'Remove photo {{number}}',
  take: 'Take a photo',
}

export const commonErrors = {
  already_created:
    'Your first try was saved after all, without these last changes. Go back and open it to change it.',
  camera_denied: 'Watchpost can’t use the camera. Allow it in your phone’s settings.',
  campus_archived: 'That campus has been archived. Choose another one.',
  forbidden: 'No access',
  id_conflict: 'This couldn’t be saved. Go back and start it again.',
  internal_error: 'Something went wrong on the server. Please try again.',
  invalid_input: 'Something you entered isn’t accepted. Check it and try again.',
  media_in_use: 'That file is already used elsewhere. Add it again.',
  no_membership: 'You’re no longer on this team.',
  not_found: 'That’s no longer here. It may have been removed.',
  profile_photos_disabled: 'Your admin has turned profile photos off.',
  rate_limited: 'That’s too many tries for now. Wait a few minutes.',
  too_large:
    'That’s too large. The limits are 20 MB for a photo, 50 MB for a PDF, 500 MB for a video and 2 MB for a roster.',
  too_many_pixels: 'That photo is over 50 megapixels. Choose a smaller one.',
  unauthenticated: 'Please sign in again.',
  unavailable: 'The server is busy or restarting. Try again in a moment.',
  unexpected: 'Something went wrong. Please try again.',
  unreachable: 'Can’t connect. Check your signal and try again.',
  unsupported_file: 'That kind of file can’t be used here.',
}

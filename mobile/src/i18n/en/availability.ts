export const availability = {
  title: 'My availability',
  range: {
    startsOn: 'First day',
    endsOn: 'Last day',
    endBeforeStart: 'Choose a last day that isn’t before the first day.',
    tooLong: 'Choose a year or less.',
  },
  away: {
    title: 'Away dates',
    add: 'Add away dates',
    emptyTitle: 'No away dates',
    emptyMessage: 'Going on a trip? Add the dates, and your leaders will plan around them.',
    explanation:
      'Auto-fill and rotations skip you on these dates, and leaders see that you’re away. Shifts you already have stay yours.',
    dayCount_one: '1 day',
    dayCount_other: '{{count}} days',
    conflict_one: 'You still have a shift then. Open it to ask for cover or decline.',
    conflict_other:
      'You still have {{count}} shifts then. Open each one to ask for cover or decline.',
    removeLabel: 'Remove {{dates}}',
    removeTitle: 'Remove {{dates}}?',
    removeMessage: 'You can be asked to serve on these dates again.',
  },
  preference: {
    title: 'How often I serve',
    weeks: 'Weeks of the month',
    weeksHint:
      'The 1st week is days 1 to 7, so it has the first Sunday. The 2nd is days 8 to 14, and so on.',
    week_ordinal_one: '{{count}}st',
    week_ordinal_two: '{{count}}nd',
    week_ordinal_few: '{{count}}rd',
    week_ordinal_other: '{{count}}th',
    everyWeek: 'Every week',
    maximum: 'Monthly limit',
    hasMaximum: 'Limit my shifts',
    hasMaximumHint: 'Auto-fill and rotations stop at your limit.',
    maximumField: 'Most shifts a month',
    noMaximum: 'No limit',
    maximumValue_one: 'At most 1 shift a month',
    maximumValue_other: 'At most {{count}} shifts a month',
    saved: 'Saved. Shifts you already have stay yours.',
  },
  feed: {
    title: 'My calendar',
    row: 'Add my shifts to my calendar',
    rowHint: 'See them in the calendar app you already use',
    offTitle: 'Your shifts in your calendar',
    offMessage:
      'Get a private link that keeps your own shifts up to date in the calendar app you already use.',
    create: 'Create my link',
    onTitle: 'Your link is ready',
    onMessage:
      'Subscribe once, and your shifts stay up to date. Some calendar apps take a day to show a change.',
    subscribe: 'Subscribe in my calendar',
    copy: 'Copy link',
    copied: 'Link copied',
    noCalendarApp: 'No app on this phone can subscribe directly. Copy the link instead.',
    manualTitle: 'Google Calendar or Outlook',
    manualSteps:
      'Copy the link. On the calendar’s website, add a calendar “From URL” or “From web”, and paste it.',
    privacy: 'Keep it to yourself. Anyone with this link can see when and where you serve.',
    revoke: 'Turn off link',
    revokeTitle: 'Turn off your link?',
    revokeMessage:
      'Calendars that use it will stop updating, and this link will never work again. You can create a new one.',
    revoked: 'Link turned off',
  },
}

export const availabilityErrors = {
  past_unavailability: 'Those dates have passed. Choose today or later.',
  unavailability_limit: 'You can have 100 sets of away dates. Remove one first.',
}

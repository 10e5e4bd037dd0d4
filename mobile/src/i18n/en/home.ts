export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  openProfile: 'Your profile',
  newReport: 'New report',
  seeAll: 'See all',
  missingAddress: {
    title: 'Add your street address',
    hint: 'The dispatcher needs it in an emergency at {{campus}}.',
  },
  setup: {
    title: 'Set up your team',
    progress: '{{doneCount}} of {{stepCount}} steps done',
    done: 'Done',
    hasInvitedMember: { title: 'Invite your team', hint: 'Each person gets a code by e-mail.' },
    hasCreatedEvent: { title: 'Schedule a service', hint: 'Then add the posts to be covered.' },
    hasCreatedTask: { title: 'Create a task', hint: 'Such as a weekly check of the AED.' },
    hasPostedAnnouncement: { title: 'Welcome everyone', hint: 'Post your first announcement.' },
  },
}

export const exports = {
  title: 'Export data',
  intro: 'Each export is a CSV file that opens in Excel, Numbers or Google Sheets.',
  exportKind: 'Export {{kind}}',
  kinds: {
    members: { title: 'Members', detail: 'Contact details, roles, campuses and accolades' },
    schedule: { title: 'Schedule', detail: 'Every event and shift, and who is on it' },
    tasks: { title: 'Tasks', detail: 'Open and finished, with their checklists' },
    reports: { title: 'Submitted reports', detail: 'As filed, with their follow-ups' },
  },
  privacy:
    'These files hold personal details, so keep them somewhere safe. Each export goes in the audit log. Drafts, chat and the watchlist are never exported.',
}

export const substitutions = {
  title: 'Cover requests',
  ask: 'Ask for cover',
  askLabel: 'Ask for cover: {{role}}',
  explanation:
    'We’ll ask the teammates who are qualified and free. The first to say yes takes your place. The shift stays yours until then.',
  note: 'Note (optional)',
  notePlaceholder: 'Home with a cold, sorry!',
  noteHint: 'Your teammates and leaders can read it.',
  send: 'Ask my teammates',
  sent: 'Cover request sent',
  ownTitle: 'You asked for cover',
  otherTitle: '{{name}} needs cover',
  ownStatus_zero:
    'No teammate could be asked, so your leader was told. The shift is still yours for now.',
  ownStatus_one: '1 teammate was asked. The shift is yours until they take it.',
  ownStatus_other: '{{count}} teammates were asked. The shift is yours until one takes it.',
  otherStatus_zero: 'No teammate could be asked.',
  otherStatus_one: '1 teammate was asked.',
  otherStatus_other: '{{count}} teammates were asked.',
  quotedNote: '“{{note}}”',
  accept: 'I’ll cover it',
  acceptLabel: 'I’ll cover it for {{name}}',
  accepted: 'Thank you! You’re covering for {{name}}.',
  withdraw: 'Withdraw request',
  withdrawTitle: 'Withdraw your request?',
  withdrawMessage: 'You’ll keep {{role}} on {{day}}, and teammates can no longer take it.',
  withdrawCancel: 'Keep asking',
  withdrawn: 'Request withdrawn',
}

export const substitutionsErrors = {
  substitute_on_shift: 'You’re already on this shift.',
  substitution_taken: 'Someone else has already taken this shift.',
  substitution_withdrawn: 'Cover is no longer needed for this shift.',
}

import type { EmergencyRead, EmergencyRecipientRead } from '../../api/generated/types.gen'

export function findRecipient(
  emergency: EmergencyRead,
  membershipId: string,
): EmergencyRecipientRead | undefined {
  return emergency.recipients.find(({ person }) => person.id === membershipId)
}

export function listResponders(emergency: EmergencyRead): EmergencyRecipientRead[] {
  return emergency.recipients.filter(({ response }) => response === 'responding')
}

/** An escalation also asks those who hold their post, for as long as it has no responder. */
export function isResponseNeeded(emergency: EmergencyRead, membershipId: string): boolean {
  const hasAnswered = Boolean(findRecipient(emergency, membershipId)?.response)
  const isUnattended = emergency.escalatedAt !== null && listResponders(emergency).length === 0
  return emergency.canRespond && (!hasAnswered || isUnattended)
}

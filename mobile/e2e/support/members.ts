import { randomUUID } from 'node:crypto'

import type { MemberRead } from '../../src/api/generated/types.gen'
import type { Phone } from './Phone'

const DAY_MS = 24 * 60 * 60 * 1000

export async function findMember(phone: Phone, search: string): Promise<MemberRead> {
  const response = await phone.callApi('GET', `/members?search=${encodeURIComponent(search)}`)
  return (await response.json()).items[0]
}

/** Invites someone from the member list of a church with one campus, and returns the code shown. */
export async function inviteMember(phone: Phone, name: string, email: string): Promise<string> {
  await phone.tap('Invite someone')
  await phone.type('Name', name)
  await phone.type('E-mail', email)
  await phone.tap('Send invite')
  return readInviteCode(phone)
}

export function readInviteCode(phone: Phone): Promise<string> {
  return phone.findText(/^[A-Z2-9]{8}$/).innerText()
}

/** Gives `member` a Parking shift in ten days, and an open task. */
export async function assignWork(phone: Phone, member: MemberRead): Promise<void> {
  const day = new Date(Date.now() + 10 * DAY_MS).toISOString().slice(0, 10)
  const response = await phone.callApi('POST', '/events', {
    id: randomUUID(),
    title: 'Evening concert',
    type: 'other',
    campusId: member.campusIds[0],
    startsAt: `${day}T18:00:00`,
    endsAt: `${day}T20:00:00`,
    shifts: [{ roleName: 'Parking', slotCount: 1 }],
  })
  const [shift] = (await response.json()).shifts
  await phone.callApi('POST', `/shifts/${shift.id}/assignments`, { memberId: member.id })
  await phone.callApi('POST', '/tasks', {
    id: randomUUID(),
    title: 'Charge the radios',
    assigneeId: member.id,
  })
}

export function buildCsvFile(lines: string[], encoding: BufferEncoding = 'utf8') {
  return {
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), encoding),
  }
}

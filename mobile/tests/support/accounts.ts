import type { AccountRead, Role } from '../../src/api/generated/types.gen'

export function buildAccount(role: Role = 'member', userId = 'user-1'): AccountRead {
  return {
    id: userId,
    email: 'maria@example.org',
    displayName: 'Maria Bell',
    isDeactivated: false,
    isPushAvailable: true,
    membership: {
      id: `membership-of-${userId}`,
      name: 'Maria Bell',
      photoUrl: null,
      role,
      phone: '',
      campusIds: [],
      church: {
        id: 'church-1',
        name: 'Grace Fellowship',
        timeZone: 'America/Chicago',
        utcOffsetMinutes: -360,
        allowProfilePhotos: true,
        shareReportsTeamWide: false,
        alertKinds: ['incident', 'schedule', 'announcement', 'task', 'chat', 'emergency'],
        emergencyNumber: '911',
      },
    },
  }
}

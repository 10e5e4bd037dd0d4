import type { ScreenMap } from '../../navigation/types'

export type AuditRoutes = {
  AuditLog: { actorId?: string } | undefined
}

export const auditScreens: ScreenMap<AuditRoutes> = {}

import type { ScreenMap } from '../../navigation/types'
import { AuditLogScreen } from './AuditLogScreen'

export type AuditRoutes = {
  AuditLog: { actorId?: string } | undefined
}

export const auditScreens: ScreenMap<AuditRoutes> = {
  AuditLog: { component: AuditLogScreen, requiredRole: 'admin' },
}

import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import { ScrollScaffold } from '../components/layouts/DetailScaffold'
import { RefusalView } from '../components/states/ErrorView'
import { useMembership } from '../hooks/useMembership'

/** Replaces a screen that the role does not include, as when a leader is demoted while on it. */
export function RoleGate({
  requiredRole,
  children,
}: PropsWithChildren<{ requiredRole?: 'leader' | 'admin' }>) {
  const { t } = useTranslation()
  const { isLeader, isAdmin } = useMembership()
  if (!requiredRole || (requiredRole === 'leader' ? isLeader : isAdmin)) {
    return children
  }
  return (
    <ScrollScaffold title={t('signIn.appName')}>
      <RefusalView reason="noAccess" />
    </ScrollScaffold>
  )
}

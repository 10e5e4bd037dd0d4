import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { getErrorCode, isRefusal } from '../../api/errors'
import { describeError } from '../../utils/toasts'
import { EmptyView } from './EmptyView'

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation()
  if (isRefusal(error)) {
    return <RefusalView reason={getErrorCode(error) === 'not_found' ? 'notFound' : 'noAccess'} />
  }
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title={t('states.errorTitle')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  )
}

export function RefusalView({ reason }: { reason: 'noAccess' | 'notFound' }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyView
      icon={reason === 'noAccess' ? 'lock-closed-outline' : 'help-circle-outline'}
      tone="neutral"
      title={t(`states.${reason}Title`)}
      message={t(`states.${reason}Message`)}
      action={navigation.canGoBack() && { label: t('states.goBack'), onPress: navigation.goBack }}
    />
  )
}

export function OfflineView() {
  const { t } = useTranslation()
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="warning"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
    />
  )
}

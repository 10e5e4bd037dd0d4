import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { Notice } from '../../components/Notice'
import { EmptyView } from '../../components/states/EmptyView'
import { useWatchlistLock } from '../../hooks/watchlist/lock'
import { useIsOnline } from '../../stores/connectivityStore'

/** An opaque screen over its parent that says why the watchlist is not shown. */
export function WatchlistCover() {
  const { t } = useTranslation()
  if (!useWatchlistLock().isCovered) {
    return null
  }
  return (
    <View className="absolute inset-0 bg-surface">
      <ScrollScaffold
        title={t('watchlist.title')}
        offlineMessage={t('watchlist.lock.offlineBanner')}
      >
        <CoverReason />
      </ScrollScaffold>
    </View>
  )
}

function CoverReason() {
  const { t } = useTranslation()
  const { status, requestUnlock } = useWatchlistLock()
  if (!useIsOnline()) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="warning"
        title={t('states.offlineTitle')}
        message={t('watchlist.lock.offlineMessage')}
      />
    )
  }
  if (status === 'unlocked') {
    return (
      <EmptyView
        icon="eye-off-outline"
        title={t('watchlist.lock.coveredTitle')}
        message={t('watchlist.lock.coveredMessage')}
      />
    )
  }
  if (status === 'noScreenLock') {
    return (
      <EmptyView
        icon="keypad-outline"
        tone="warning"
        title={t('watchlist.lock.noScreenLockTitle')}
        message={t('watchlist.lock.noScreenLockMessage')}
        action={{ label: t('watchlist.lock.tryAgain'), onPress: requestUnlock }}
      />
    )
  }
  return (
    <EmptyView
      icon="lock-closed-outline"
      title={t('watchlist.lock.title')}
      message={t('watchlist.lock.message')}
      action={{
        label: t('watchlist.lock.unlock'),
        icon: 'finger-print',
        isBusy: status === 'prompting',
        onPress: requestUnlock,
      }}
    >
      {status === 'refused' && <Notice tone="warning" message={t('watchlist.lock.refused')} />}
    </EmptyView>
  )
}

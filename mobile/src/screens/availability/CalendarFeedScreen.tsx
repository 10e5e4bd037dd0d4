import { setStringAsync } from 'expo-clipboard'
import { openURL } from 'expo-linking'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { buildApiUrl } from '../../api/httpClient'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { Notice } from '../../components/Notice'
import { EmptyView } from '../../components/states/EmptyView'
import {
  useCalendarFeed,
  useCreateCalendarFeed,
  useRevokeCalendarFeed,
} from '../../hooks/availability'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showErrorToast, showSuccessToast } from '../../utils/toasts'

export function CalendarFeedScreen() {
  const { t } = useTranslation()
  const createFeed = useCreateCalendarFeed()
  return (
    <DetailScaffold title={t('availability.feed.title')} query={useCalendarFeed()}>
      {({ path }) =>
        path ? (
          <ActiveFeed url={buildApiUrl(path)} />
        ) : (
          <EmptyView
            icon="calendar-outline"
            title={t('availability.feed.offTitle')}
            message={t('availability.feed.offMessage')}
            action={{
              label: t('availability.feed.create'),
              icon: 'link',
              requiresConnection: true,
              isBusy: createFeed.isPending,
              onPress: () => createFeed.perform({}),
            }}
          />
        )
      }
    </DetailScaffold>
  )
}

function ActiveFeed({ url }: { url: string }) {
  const { t } = useTranslation()
  const revokeFeed = useRevokeCalendarFeed()
  const [hasSubscribeFailed, setHasSubscribeFailed] = useState(false)

  function openCalendarApp(): void {
    // An https link would import the shifts once. Many Android phones have no app for webcal.
    openURL(url.replace(/^https?:/, 'webcal:')).catch(() => setHasSubscribeFailed(true))
  }

  function copyLink(): void {
    setStringAsync(url).then(() => showSuccessToast(t('availability.feed.copied')), showErrorToast)
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('availability.feed.revokeTitle'),
      message: t('availability.feed.revokeMessage'),
      confirmLabel: t('availability.feed.revoke'),
      isDestructive: true,
    })
    if (isConfirmed && (await revokeFeed.perform({}))) {
      showSuccessToast(t('availability.feed.revoked'))
    }
  }

  return (
    <>
      <Card className="gap-3">
        <AppText role="heading" variant="title">
          {t('availability.feed.onTitle')}
        </AppText>
        <AppText color="secondary">{t('availability.feed.onMessage')}</AppText>
        <Button label={t('availability.feed.subscribe')} onPress={openCalendarApp} />
        {hasSubscribeFailed && (
          <Notice tone="warning" message={t('availability.feed.noCalendarApp')} />
        )}
      </Card>
      <Card className="gap-3">
        <AppText role="heading" variant="section">
          {t('availability.feed.manualTitle')}
        </AppText>
        <AppText color="secondary">{t('availability.feed.manualSteps')}</AppText>
        <AppText selectable variant="secondary" className="rounded-badge bg-neutral-fill p-3">
          {url}
        </AppText>
        <Button
          label={t('availability.feed.copy')}
          variant="tinted"
          icon="copy-outline"
          isCompact
          onPress={copyLink}
        />
      </Card>
      <Notice icon="lock-closed" message={t('availability.feed.privacy')} />
      <Button
        label={t('availability.feed.revoke')}
        variant="danger"
        requiresConnection
        isBusy={revokeFeed.isPending}
        onPress={confirmRevocation}
      />
    </>
  )
}

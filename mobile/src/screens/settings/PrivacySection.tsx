import { useTranslation } from 'react-i18next'

import { RowGroup } from '../../components/Card'
import { Section } from '../../components/Section'
import { ToggleRow } from '../../components/ToggleRow'
import { useReadSharingImpact, useUpdateChurch } from '../../hooks/settings/organization'
import { useMembership } from '../../hooks/useMembership'
import { requestConfirmation } from '../../stores/confirmationStore'
import { useIsOnline } from '../../stores/connectivityStore'
import { showErrorToast } from '../../utils/toasts'

export function PrivacySection() {
  const { t } = useTranslation()
  return (
    <Section title={t('settings.organization.privacy')}>
      <RowGroup>
        <ProfilePhotosRow />
        <ReportSharingRow />
      </RowGroup>
    </Section>
  )
}

function ProfilePhotosRow() {
  const { t } = useTranslation()
  const { church } = useMembership()
  const isOnline = useIsOnline()
  const updateChurch = useUpdateChurch()
  return (
    <ToggleRow
      title={t('settings.organization.profilePhotos')}
      subtitle={t('settings.organization.profilePhotosHint')}
      value={updateChurch.pendingVariables?.body.allowProfilePhotos ?? church.allowProfilePhotos}
      isDisabled={!isOnline}
      onChange={(allowProfilePhotos) => updateChurch.perform({ body: { allowProfilePhotos } })}
    />
  )
}

function ReportSharingRow() {
  const { t } = useTranslation()
  const { church } = useMembership()
  const isOnline = useIsOnline()
  const updateChurch = useUpdateChurch()
  const readImpact = useReadSharingImpact()

  async function confirmSharing(): Promise<boolean> {
    const impact = await readImpact.submit().catch(showErrorToast)
    if (!impact) {
      return false
    }
    return requestConfirmation({
      title: t('settings.organization.sharingTitle'),
      message: t('settings.organization.sharingMessage', {
        reports: t('settings.organization.sharingReports', { count: impact.reportCount }),
        members: t('settings.organization.sharingMembers', { count: impact.memberCount }),
      }),
      confirmLabel: t('settings.organization.sharingConfirm'),
    })
  }

  async function setSharing(shareReportsTeamWide: boolean): Promise<void> {
    if (!shareReportsTeamWide || (await confirmSharing())) {
      await updateChurch.perform({ body: { shareReportsTeamWide } })
    }
  }

  return (
    <ToggleRow
      title={t('settings.organization.sharing')}
      subtitle={t('settings.organization.sharingHint')}
      // It moves only once the server has answered, so it never shows exposed reports as private.
      value={church.shareReportsTeamWide}
      isDisabled={!isOnline || readImpact.isPending || updateChurch.isPending}
      onChange={setSharing}
    />
  )
}

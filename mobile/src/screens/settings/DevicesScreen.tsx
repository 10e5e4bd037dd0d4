import { useTranslation } from 'react-i18next'

import type { DeviceRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge, BadgeRow } from '../../components/Badge'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { useDevices, useSignOutDevice } from '../../hooks/settings/devices'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'
import { formatRelativeDate } from '../../utils/wallTime'

export function DevicesScreen() {
  const { t } = useTranslation()
  return (
    <DetailScaffold
      title={t('settings.devices.title')}
      query={useDevices()}
      skeletonShape="rows"
      header={
        <AppText color="secondary" className="px-1">
          {t('settings.devices.explanation')}
        </AppText>
      }
    >
      {(devices) => (
        <RowGroup>
          {devices.map((device) => (
            <DeviceRow key={device.id} {...device} />
          ))}
        </RowGroup>
      )}
    </DetailScaffold>
  )
}

function DeviceRow({ id, name, isCurrent, signedInAt, lastUsedAt }: DeviceRead) {
  const { t } = useTranslation()
  const signOutDevice = useSignOutDevice()

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.devices.signOutTitle', { name }),
      message: t('settings.devices.signOutMessage'),
      confirmLabel: t('signIn.signOut'),
      isDestructive: true,
    })
    if (isConfirmed && (await signOutDevice.perform({ path: { device_id: id } }))) {
      showSuccessToast(t('settings.devices.signedOut', { name }))
    }
  }

  return (
    <ListRow
      leading={<IconTile icon="phone-portrait" tone={isCurrent ? 'success' : 'neutral'} />}
      title={name}
      subtitle={t('settings.devices.signedIn', { date: formatRelativeDate(signedInAt) })}
    >
      {isCurrent ? (
        <BadgeRow>
          <Badge label={t('settings.devices.current')} tone="success" />
        </BadgeRow>
      ) : (
        <>
          <AppText variant="secondary">
            {t('settings.devices.lastUsed', { date: formatRelativeDate(lastUsedAt) })}
          </AppText>
          <Button
            label={t('signIn.signOut')}
            accessibilityLabel={t('settings.devices.signOutDevice', { name })}
            variant="danger"
            isCompact
            requiresConnection
            isBusy={signOutDevice.isPending}
            className="mt-2 self-start"
            onPress={confirmSignOut}
          />
        </>
      )}
    </ListRow>
  )
}

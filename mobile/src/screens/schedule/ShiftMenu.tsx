import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { EventRead, ShiftRead } from '../../api/generated/types.gen'
import { IconButton } from '../../components/IconButton'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { useDeleteShift } from '../../hooks/schedule/events'
import { showSuccessToast } from '../../utils/toasts'
import { formatDay } from '../../utils/wallTime'
import { useScopePrompt } from './useScopePrompt'

export function ShiftMenu({ event, shift }: { event: EventRead; shift: ShiftRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const [isOpen, setIsOpen] = useState(false)
  const deleteShift = useDeleteShift()
  const { requestScope, scopeSheet } = useScopePrompt()
  const params = { eventId: event.id, shiftId: shift.id }
  const names = { roleName: shift.roleName, day: formatDay(event.startsAt) }

  async function confirmRemoval(): Promise<void> {
    const scope = await requestScope({
      title: t('schedule.scopes.removeTitle'),
      singleScopeDialog: { title: t('schedule.shift.removeTitle', names) },
      scopes: shift.editScopes,
      startsAt: event.startsAt,
      describeConsequence: (selectedScope) =>
        t(`schedule.shift.removeMessage.${selectedScope}`, names),
      confirmLabel: t('schedule.shift.remove'),
      isDestructive: true,
    })
    if (scope && (await deleteShift.perform({ path: { shift_id: shift.id }, query: { scope } }))) {
      showSuccessToast(t('schedule.shift.removed'))
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        accessibilityLabel={t('schedule.shift.options', names)}
        isBusy={deleteShift.isPending}
        requiresConnection
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={shift.roleName}
        subtitle={names.day}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('schedule.shift.edit'),
            icon: 'create-outline',
            onPress: () => navigate('ShiftForm', params),
          },
          shift.canRotate && {
            label: t(shift.rotation ? 'schedule.rotation.edit' : 'schedule.rotation.create'),
            description: t('schedule.rotation.description'),
            icon: 'sync',
            onPress: () => navigate('Rotation', params),
          },
          {
            label: t('schedule.shift.remove'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
      {scopeSheet}
    </>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { EventRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { useCancelEvent } from '../../hooks/schedule/events'
import { showSuccessToast } from '../../utils/toasts'
import { formatDay } from '../../utils/wallTime'
import { useScopePrompt } from './useScopePrompt'

export function CancelEventButton({ event }: { event: EventRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { requestScope, scopeSheet } = useScopePrompt()
  const cancelEvent = useCancelEvent(() => {
    // The user may have left while the request was in progress.
    if (navigation.isFocused()) {
      navigation.goBack()
    }
    showSuccessToast(t('schedule.event.cancelled'))
  })

  async function confirmCancellation(): Promise<void> {
    const scope = await requestScope({
      title: t('schedule.scopes.cancelTitle'),
      singleScopeDialog: {
        title: t('schedule.event.cancelTitle', { title: event.title }),
        cancelLabel: t('schedule.event.keep'),
      },
      scopes: event.editScopes,
      startsAt: event.startsAt,
      describeConsequence: (selectedScope) =>
        t(`schedule.event.cancelMessage.${selectedScope}`, { day: formatDay(event.startsAt) }),
      confirmLabel: t('schedule.event.cancel'),
      isDestructive: true,
    })
    if (scope) {
      await cancelEvent.perform({ path: { event_id: event.id }, query: { scope } })
    }
  }

  return (
    <>
      <Button
        label={t('schedule.event.cancel')}
        variant="danger"
        icon="trash-outline"
        className="mt-3"
        isBusy={cancelEvent.isPending}
        requiresConnection
        onPress={confirmCancellation}
      />
      {scopeSheet}
    </>
  )
}

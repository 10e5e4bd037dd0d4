import { useEffect, useId } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { answerConfirmation, useConfirmationStore } from '../../stores/confirmationStore'
import { AppText } from '../AppText'
import { Button } from '../Button'
import { Overlay } from './Overlay'

/**
 * Draws the dialog of `requestConfirmation`. The newest host does, because iOS can present a modal
 * over an open sheet only from inside that sheet.
 */
export function ConfirmationHost() {
  const { t } = useTranslation()
  const hostId = useId()
  const request = useConfirmationStore((state) =>
    state.hostIds.at(-1) === hostId ? state.request : null,
  )

  useEffect(() => {
    useConfirmationStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }))
    return () =>
      useConfirmationStore.setState(({ hostIds }) => ({
        hostIds: hostIds.filter((id) => id !== hostId),
      }))
  }, [hostId])

  if (!request) {
    return null
  }
  return (
    <Overlay isVisible accessibilityLabel={request.title} onClose={() => answerConfirmation(false)}>
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center px-6 py-16"
      >
        <View className="w-full max-w-[400px] gap-2 rounded-sheet bg-surface p-5">
          <AppText role="heading" variant="title">
            {request.title}
          </AppText>
          <AppText color="secondary" className="pb-3">
            {request.message}
          </AppText>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => answerConfirmation(false)}
          />
        </View>
      </ScrollView>
    </Overlay>
  )
}

import { type PropsWithChildren, useEffect, useId, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Keyboard, Platform, ScrollView, View } from 'react-native'

import { answerConfirmation, useConfirmationStore } from '../../stores/confirmationStore'
import { AppText } from '../AppText'
import { Button } from '../Button'
import { Overlay } from './Overlay'

type DialogProps = PropsWithChildren<{ title: string; onClose: () => void }>

function ModalDialog({ title, ...props }: DialogProps) {
  return <Overlay isVisible accessibilityLabel={title} {...props} />
}

function InlineDialog({ onClose, children }: DialogProps) {
  const viewRef = useRef<View>(null)
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <View
      ref={viewRef}
      aria-modal
      collapsable={false}
      onAccessibilityEscape={onClose}
      onLayout={() =>
        viewRef.current && AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus')
      }
      className="absolute inset-0"
    >
      {children}
    </View>
  )
}

// iOS ignores a request to present or dismiss a modal during another one's transition, and a
// confirmation often follows or closes a sheet. So there it is a plain view.
const Dialog = Platform.OS === 'ios' ? InlineDialog : ModalDialog

/** Draws the dialog of `requestConfirmation`. The newest host does: an open sheet has its own. */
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
    <Dialog title={request.title} onClose={() => answerConfirmation(false)}>
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center px-4 py-16"
      >
        <View className="w-full max-w-[360px] gap-2 rounded-sheet bg-surface p-5">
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
    </Dialog>
  )
}

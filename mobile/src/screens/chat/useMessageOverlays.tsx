import { setStringAsync } from 'expo-clipboard'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import type { ChannelRead, MessageRead } from '../../api/generated/types.gen'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { PhotoViewer } from '../../components/overlays/PhotoViewer'
import { useDeleteMessage, usePendingMessageActions } from '../../hooks/chat/messages'
import { useMembership } from '../../hooks/useMembership'
import type { PendingMessage } from '../../services/chat/outboxOperations'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showErrorToast, showSuccessToast } from '../../utils/toasts'

type AnyMessage = MessageRead | PendingMessage

/** Stable across renders, so that memoized rows can take it. */
export interface MessageHandlers {
  openActions: (message: AnyMessage) => void
  openPhoto: (path: string) => void
}

/** The photo viewer and the actions sheet, which all the rows of a list share. */
export function useMessageOverlays({ canRemoveMessages }: Pick<ChannelRead, 'canRemoveMessages'>): {
  handlers: MessageHandlers
  overlays: ReactNode
} {
  const { t } = useTranslation()
  const membership = useMembership()
  const deleteMessage = useDeleteMessage()
  const pendingActions = usePendingMessageActions()
  const [photoPath, setPhotoPath] = useState<string | null>(null)
  const [selected, setSelected] = useState<AnyMessage>()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const handlers = useMemo(
    () => ({
      openPhoto(path: string) {
        Keyboard.dismiss()
        setPhotoPath(path)
      },
      openActions(message: AnyMessage) {
        Keyboard.dismiss()
        setSelected(message)
        setIsSheetOpen(true)
      },
    }),
    [],
  )

  function getDeletionKind(message: AnyMessage): 'discard' | 'delete' | 'remove' {
    if (!('sender' in message)) {
      return 'discard'
    }
    return message.sender.id === membership.id ? 'delete' : 'remove'
  }

  async function confirmDeletion(message: AnyMessage): Promise<void> {
    const kind = getDeletionKind(message)
    const isConfirmed = await requestConfirmation({
      title: t(`chat.deletion.${kind}.title`),
      message: t(`chat.deletion.${kind}.message`),
      confirmLabel: t(`chat.deletion.${kind}.label`),
      isDestructive: true,
    })
    if (isConfirmed) {
      await ('sender' in message
        ? deleteMessage.perform({ path: { message_id: message.id } })
        : pendingActions.discard(message))
    }
  }

  function copyText(text: string): void {
    setStringAsync(text).then(() => showSuccessToast(t('chat.copied')), showErrorToast)
  }

  function listActions(message: AnyMessage) {
    const kind = getDeletionKind(message)
    const photoUrl = 'sender' in message && message.photo?.url
    return [
      message.body !== '' && {
        label: t('chat.copy'),
        icon: 'copy' as const,
        onPress: () => copyText(message.body),
      },
      typeof photoUrl === 'string' && {
        label: t('chat.openPhoto'),
        icon: 'expand' as const,
        onPress: () => setPhotoPath(photoUrl),
      },
      (kind !== 'remove' || canRemoveMessages) && {
        label: t(`chat.deletion.${kind}.label`),
        icon: 'trash' as const,
        isDestructive: true,
        onPress: () => confirmDeletion(message),
      },
    ]
  }

  const overlays = (
    <>
      <PhotoViewer path={photoPath} cachePolicy="memory-disk" onClose={() => setPhotoPath(null)} />
      <ActionSheet
        isVisible={isSheetOpen}
        title={
          selected && 'sender' in selected && selected.sender.id !== membership.id
            ? t('chat.messageFrom', { name: selected.sender.name })
            : t('chat.ownMessage')
        }
        actions={selected ? listActions(selected) : []}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
  return { handlers, overlays }
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { zMessageCreate } from '../../api/generated/zod.gen'
import { InputBox } from '../../components/forms/InputBox'
import { IconButton } from '../../components/IconButton'
import { Notice } from '../../components/Notice'
import { PhotoSourceSheet } from '../../components/overlays/PhotoSourceSheet'
import type { PickedPhoto } from '../../device/photoPicker'
import { useSendMessage } from '../../hooks/chat/messages'
import { useComposerText } from '../../hooks/chat/useComposerText'

const MAX_PHOTO_COUNT = 5
const MAX_TEXT_LENGTH = zMessageCreate.shape.body.unwrap().unwrap().maxLength ?? Infinity

export function Composer({ channelId, onSend }: { channelId: string; onSend: () => void }) {
  const { t } = useTranslation()
  const { text, setText, submitText } = useComposerText(channelId)
  const { sendText, sendPhotos } = useSendMessage(channelId)
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false)
  const { length } = text.trim()
  const isTooLong = length > MAX_TEXT_LENGTH

  async function submitPhotos(photos: PickedPhoto[]): Promise<void> {
    await sendPhotos(photos)
    onSend()
  }

  return (
    <>
      {isTooLong && (
        <Notice tone="danger" message={t('chat.tooLong', { length, limit: MAX_TEXT_LENGTH })} />
      )}
      <View className="-mx-1.5 flex-row items-end gap-1.5">
        <View className="pb-0.5">
          <IconButton
            icon="camera-outline"
            accessibilityLabel={t('chat.sendPhoto')}
            onPress={() => {
              Keyboard.dismiss()
              setIsPhotoSheetOpen(true)
            }}
          />
        </View>
        <View className="flex-1">
          <InputBox
            multiline
            numberOfLines={text === '' ? 1 : undefined}
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            value={text}
            onChangeText={setText}
            isInvalid={isTooLong}
            className="max-h-36"
          />
        </View>
        <View className="pb-0.5">
          <IconButton
            icon="arrow-up"
            variant="primary"
            accessibilityLabel={t('chat.send')}
            isDisabled={length === 0 || isTooLong}
            onPress={() => {
              submitText(sendText)
              onSend()
            }}
          />
        </View>
      </View>
      <PhotoSourceSheet
        isVisible={isPhotoSheetOpen}
        maxCount={MAX_PHOTO_COUNT}
        onPick={submitPhotos}
        onClose={() => setIsPhotoSheetOpen(false)}
      />
    </>
  )
}

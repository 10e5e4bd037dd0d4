import { useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { isTransientError } from '../../api/errors'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Field } from '../../components/forms/Field'
import { IconTile } from '../../components/IconTile'
import { Notice } from '../../components/Notice'
import { ProgressBar } from '../../components/ProgressBar'
import { useResourceUpload } from '../../hooks/resources'
import { describeError } from '../../utils/toasts'
import type { ResourceFormValues } from './resourceFormSchema'
import { KIND_TILES } from './resourceKinds'

interface FileFieldProps {
  control: Control<ResourceFormValues>
  kind: 'pdf' | 'video'
  onPick: (fileName: string) => void
}

/** The field's value is a media id, and is empty until the upload has finished. */
export function FileField({ control, kind, onPick }: FileFieldProps) {
  const { t } = useTranslation()
  const {
    field: { ref, value: mediaId, onChange },
    fieldState: { error },
  } = useController({ control, name: 'content' })
  const [savedMediaId] = useState(mediaId)
  const { file, status, pickFile, cancelUpload, retryUpload } = useResourceUpload(kind, {
    onPick(fileName) {
      onChange('')
      onPick(fileName)
    },
    onUpload: onChange,
  })
  const hasFile = Boolean(file ?? savedMediaId)

  function discardFile(): void {
    cancelUpload()
    onChange(savedMediaId)
  }

  return (
    <Field
      label={t(`resources.kinds.${kind}.name`)}
      hint={t(`resources.fileHints.${kind}`)}
      error={error?.message}
      focusRef={ref}
    >
      {hasFile && (
        <View className="flex-row items-center gap-3">
          <IconTile {...KIND_TILES[kind]} />
          <View className="flex-1">
            <AppText>{file?.name ?? t('resources.currentFile')}</AppText>
            {file && status.name !== 'failed' && (
              <AppText
                variant="secondary"
                color={status.name === 'uploaded' ? 'success' : undefined}
              >
                {status.name === 'uploaded'
                  ? t('resources.uploaded')
                  : t('resources.uploading', { percent: Math.round(status.fraction * 100) })}
              </AppText>
            )}
          </View>
        </View>
      )}
      {file && status.name === 'uploading' && (
        <ProgressBar fraction={status.fraction} accessibilityLabel={file.name} />
      )}
      {file && status.name === 'failed' && (
        <Notice tone="danger" message={describeError(status.error)}>
          {isTransientError(status.error) && (
            <Button isCompact variant="secondary" label={t('common.retry')} onPress={retryUpload} />
          )}
        </Notice>
      )}
      {file && status.name !== 'uploaded' ? (
        <Button
          isCompact
          variant="secondary"
          label={t('resources.cancelUpload')}
          onPress={discardFile}
        />
      ) : (
        <View className="gap-2">
          {kind === 'video' && (
            <Button
              isCompact
              variant="tinted"
              icon="images"
              label={t('resources.chooseFromPhotos')}
              requiresConnection
              onPress={() => pickFile('library')}
            />
          )}
          <Button
            isCompact
            variant="tinted"
            icon="cloud-upload"
            label={t(hasFile ? 'resources.replaceFile' : 'resources.chooseFile')}
            requiresConnection
            onPress={() => pickFile('files')}
          />
        </View>
      )}
    </Field>
  )
}

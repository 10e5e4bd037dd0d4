import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { RosterPreviewRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { describeError } from '../../utils/toasts'

interface ConfirmationFooterProps {
  preview: RosterPreviewRead
  isBusy: boolean
  onConfirm: () => Promise<void>
}

export function ConfirmationFooter({ preview, isBusy, onConfirm }: ConfirmationFooterProps) {
  const { t } = useTranslation()
  const [errorMessage, setErrorMessage] = useState<string>()

  function getNote(): string {
    if (preview.questions.length > 0) {
      return t('rosterImport.answerFirst')
    }
    return preview.invalidCount > 0
      ? t('rosterImport.skipped', { count: preview.invalidCount })
      : t('rosterImport.nothingSaved')
  }

  function confirmImport(): void {
    setErrorMessage(undefined)
    onConfirm().catch((error) => setErrorMessage(describeError(error)))
  }

  return (
    <>
      {errorMessage ? (
        <Notice tone="danger" message={errorMessage} />
      ) : (
        <AppText variant="secondary" className="text-center">
          {getNote()}
        </AppText>
      )}
      <Button
        label={t('rosterImport.confirm', { count: preview.newCount })}
        isBusy={isBusy}
        isDisabled={!preview.canConfirm}
        requiresConnection
        onPress={confirmImport}
      />
    </>
  )
}

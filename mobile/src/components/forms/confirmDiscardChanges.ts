import { t } from 'i18next'

import { requestConfirmation } from '../../stores/confirmationStore'

export function confirmDiscardChanges(): Promise<boolean> {
  return requestConfirmation({
    title: t('forms.discardTitle'),
    message: t('forms.discardMessage'),
    confirmLabel: t('forms.discard'),
    cancelLabel: t('forms.keepEditing'),
    isDestructive: true,
  })
}

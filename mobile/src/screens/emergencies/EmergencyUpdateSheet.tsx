import { useTranslation } from 'react-i18next'

import { zEmergencyUpdateCreate } from '../../api/generated/zod.gen'
import { SubmitButton } from '../../components/forms/SubmitButton'
import { TextField } from '../../components/forms/TextField'
import { Sheet } from '../../components/overlays/Sheet'
import { usePostEmergencyUpdate } from '../../hooks/emergencies/mutations'
import { useAppForm } from '../../hooks/useAppForm'

const UPDATE_SCHEMA = zEmergencyUpdateCreate.pick({ body: true })

interface EmergencyUpdateSheetProps {
  emergencyId: string
  isVisible: boolean
  onClose: () => void
}

/** Keeps unsent text while it is closed. */
export function EmergencyUpdateSheet({ emergencyId, ...sheet }: EmergencyUpdateSheetProps) {
  const { t } = useTranslation()
  const postUpdate = usePostEmergencyUpdate(emergencyId)
  const form = useAppForm(UPDATE_SCHEMA, { body: '' })

  async function sendUpdate({ body }: { body: string }): Promise<void> {
    await postUpdate(body)
    form.reset()
    sheet.onClose()
  }

  return (
    <Sheet
      {...sheet}
      title={t('emergencies.update.open')}
      subtitle={t('emergencies.update.subtitle')}
      footer={
        <SubmitButton form={form} label={t('emergencies.update.send')} onSubmit={sendUpdate} />
      }
    >
      <TextField
        control={form.control}
        name="body"
        label={t('emergencies.update.label')}
        characterLimit={UPDATE_SCHEMA.shape.body.maxLength ?? undefined}
        multiline
        autoFocus
      />
    </Sheet>
  )
}

import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { zFollowUpCreate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useCreateFollowUp, useReport } from '../../hooks/incidents/reports'
import { useAppForm } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { showSuccessToast } from '../../utils/toasts'
import { AudienceNotice } from './AudienceNotice'

const FOLLOW_UP_SCHEMA = zFollowUpCreate.pick({ body: true })

export function FollowUpFormScreen({ navigation, route }: ScreenProps<'FollowUpForm'>) {
  const { t } = useTranslation()
  const { incidentId } = route.params
  // A retry of the same text adds it once. Edited text needs a new id, or the server ignores it.
  const [idsByBody] = useState(() => new Map<string, string>())
  const form = useAppForm(FOLLOW_UP_SCHEMA, { body: '' })
  const createFollowUp = useCreateFollowUp()

  async function addFollowUp({ body }: { body: string }): Promise<void> {
    const id = idsByBody.get(body) ?? randomUUID()
    idsByBody.set(body, id)
    await createFollowUp.submit({ path: { incident_id: incidentId }, body: { id, body } })
    navigation.goBack()
    showSuccessToast(t('incidents.followUpAdded'))
  }

  return (
    <QueryGate title={t('incidents.followUp')} query={useReport(incidentId)}>
      {(report) => (
        <FormScaffold
          title={t('incidents.reportNumber', { number: report.snapshot.number })}
          form={form}
          submitLabel={t('incidents.addFollowUp')}
          onSubmit={addFollowUp}
        >
          <AudienceNotice author={report.submitter} audience={report.audience} />
          <Card>
            <TextField
              control={form.control}
              name="body"
              label={t('incidents.followUp')}
              hint={t('incidents.followUpHint')}
              characterLimit={FOLLOW_UP_SCHEMA.shape.body.maxLength ?? undefined}
              multiline
              autoFocus
            />
          </Card>
        </FormScaffold>
      )}
    </QueryGate>
  )
}

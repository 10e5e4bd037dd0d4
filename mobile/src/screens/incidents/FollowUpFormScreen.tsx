import { useTranslation } from 'react-i18next'

import { zFollowUpCreate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useCreateFollowUp, useReport } from '../../hooks/incidents/reports'
import { useAppForm } from '../../hooks/useAppForm'
import { useRecordIdByText } from '../../hooks/useRecordIdByText'
import type { ScreenProps } from '../../navigation/types'
import { showSuccessToast } from '../../utils/toasts'
import { AudienceNotice } from './AudienceNotice'

const FOLLOW_UP_SCHEMA = zFollowUpCreate.pick({ body: true })

export function FollowUpFormScreen({ navigation, route }: ScreenProps<'FollowUpForm'>) {
  const { t } = useTranslation()
  const { incidentId } = route.params
  const getFollowUpId = useRecordIdByText()
  const form = useAppForm(FOLLOW_UP_SCHEMA, { body: '' })
  const createFollowUp = useCreateFollowUp()

  async function addFollowUp({ body }: { body: string }): Promise<void> {
    const id = getFollowUpId(body)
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

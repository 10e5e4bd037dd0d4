import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { CampusCreate, CampusRead } from '../../api/generated/types.gen'
import { zCampusCreate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useCampuses, useCreateCampus, useUpdateCampus } from '../../hooks/campuses'
import { useNewRecordId, useRecordForm } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { showSuccessToast } from '../../utils/toasts'
import { CampusArchiveControl } from './CampusArchiveControl'

export function CampusFormScreen({ route }: ScreenProps<'CampusForm'>) {
  const { t } = useTranslation()
  const title = t(route.params ? 'campuses.editTitle' : 'campuses.add')
  return (
    <QueryGate title={title} query={useCampuses()}>
      {(campuses) => (
        <CampusForm
          title={title}
          campus={campuses.find(({ id }) => id === route.params?.campusId)}
        />
      )}
    </QueryGate>
  )
}

function CampusForm({ title, campus }: { title: string; campus: CampusRead | undefined }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const createCampus = useCreateCampus()
  const updateCampus = useUpdateCampus()
  const form = useRecordForm(zCampusCreate, {
    id: useNewRecordId(),
    name: campus?.name ?? '',
    address: campus?.address ?? '',
  })

  async function saveCampus({ id, ...fields }: CampusCreate): Promise<void> {
    if (campus) {
      await updateCampus.submit({ path: { campus_id: campus.id }, body: fields })
    } else {
      await createCampus.submit({ body: { id, ...fields } })
    }
    showSuccessToast(t('campuses.saved'))
    navigation.goBack()
  }

  return (
    <FormScaffold title={title} form={form} submitLabel={t('common.save')} onSubmit={saveCampus}>
      <Card className="gap-5">
        <TextField
          control={form.control}
          name="name"
          label={t('campuses.name')}
          autoCapitalize="words"
        />
        <TextField
          control={form.control}
          name="address"
          label={t('campuses.address')}
          hint={t('campuses.addressHint')}
          autoCapitalize="words"
        />
      </Card>
      {campus && <CampusArchiveControl campus={campus} />}
    </FormScaffold>
  )
}

import { useTranslation } from 'react-i18next'

import { FormScaffold } from '../../components/layouts/FormScaffold'
import { useCreateResource, useUpdateResource } from '../../hooks/resources'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { pickChangedFields } from '../../utils/changedFields'
import { ResourceFields } from './ResourceFields'
import {
  buildContent,
  buildResourceSchema,
  getFormValues,
  type ResourceFormValues,
} from './resourceFormSchema'

export function NewResourceScreen({ navigation, route }: ScreenProps<'NewResource'>) {
  const { t } = useTranslation()
  const { kind } = route.params
  const id = useNewRecordId()
  const createResource = useCreateResource()
  const updateResource = useUpdateResource()
  const form = useAppForm(buildResourceSchema(kind), {
    title: '',
    folder: route.params.folder ?? '',
    content: '',
    isPinned: false,
    requiresRetraining: false,
  })

  async function saveResource(values: ResourceFormValues): Promise<void> {
    const { title, folder, isPinned } = values
    const fields = { title, folder, isPinned }
    const content = buildContent(kind, values.content)
    const saved = await createResource.submit({ body: { id, ...fields, content } })
    // After a lost reply the server returns the first attempt's resource, without later edits.
    if (Object.keys(pickChangedFields(values, getFormValues(saved))).length > 0) {
      const revision = { baseVersion: saved.version, requiresRetraining: false, content }
      await updateResource.submit({ path: { resource_id: id }, body: { ...fields, revision } })
    }
    navigation.replace('Resource', { resourceId: id })
  }

  return (
    <FormScaffold
      title={t(`resources.kinds.${kind}.add`)}
      form={form}
      submitLabel={t('resources.addToLibrary')}
      onSubmit={saveResource}
    >
      <ResourceFields kind={kind} form={form} />
    </FormScaffold>
  )
}

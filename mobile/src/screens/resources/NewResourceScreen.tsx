import { useTranslation } from 'react-i18next'

import { FormScaffold } from '../../components/layouts/FormScaffold'
import { useCreateResource } from '../../hooks/resources'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { ResourceFields } from './ResourceFields'
import { buildContent, buildResourceSchema } from './resourceFormSchema'

export function NewResourceScreen({ navigation, route }: ScreenProps<'NewResource'>) {
  const { t } = useTranslation()
  const { kind } = route.params
  const id = useNewRecordId()
  const createResource = useCreateResource()
  const form = useAppForm(buildResourceSchema(kind), {
    title: '',
    folder: route.params.folder ?? '',
    content: '',
    isPinned: false,
    requiresRetraining: false,
  })
  return (
    <FormScaffold
      title={t(`resources.kinds.${kind}.add`)}
      form={form}
      submitLabel={t('resources.addToLibrary')}
      onSubmit={async ({ title, folder, isPinned, content }) => {
        await createResource.submit({
          body: { id, title, folder, isPinned, content: buildContent(kind, content) },
        })
        navigation.replace('Resource', { resourceId: id })
      }}
    >
      <ResourceFields kind={kind} form={form} />
    </FormScaffold>
  )
}

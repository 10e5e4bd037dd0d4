import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ResourceRead } from '../../api/generated/types.gen'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useResource, useUpdateResource } from '../../hooks/resources'
import { useAppForm } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { requestConfirmation } from '../../stores/confirmationStore'
import { pickChangedFields } from '../../utils/changedFields'
import { ResourceFields } from './ResourceFields'
import {
  buildContent,
  buildResourceSchema,
  getFormValues,
  type ResourceFormValues,
} from './resourceFormSchema'

export function EditResourceScreen({ route }: ScreenProps<'EditResource'>) {
  const { t } = useTranslation()
  const query = useResource(route.params.resourceId)
  // The form outlives another leader's edit or deletion, so that typed text is not lost.
  const [opened, setOpened] = useState<ResourceRead>()
  if (!opened && query.data) {
    setOpened(query.data)
  }
  return opened ? (
    <EditResourceForm opened={opened} latest={query.data ?? opened} />
  ) : (
    <QueryGate title={t('common.edit')} query={query}>
      {() => null}
    </QueryGate>
  )
}

function EditResourceForm({ opened, latest }: { opened: ResourceRead; latest: ResourceRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const updateResource = useUpdateResource()
  const initialValues = getFormValues(opened)
  const form = useAppForm(buildResourceSchema(opened.kind), initialValues)

  function confirmOverwrite(): Promise<boolean> {
    return requestConfirmation({
      title: t('resources.overwriteTitle'),
      message: t('resources.overwriteMessage', { name: latest.updatedBy.name }),
      confirmLabel: t('resources.overwrite'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    })
  }

  async function saveChanges(values: ResourceFormValues): Promise<void> {
    const { title, folder, isPinned, content, requiresRetraining } = values
    const isRevised = content !== initialValues.content || requiresRetraining
    if (isRevised && latest.version !== opened.version && !(await confirmOverwrite())) {
      return
    }
    const revision = {
      baseVersion: latest.version,
      requiresRetraining,
      content: buildContent(opened.kind, content),
    }
    await updateResource.submit({
      path: { resource_id: opened.id },
      body: {
        ...pickChangedFields({ title, folder, isPinned }, initialValues),
        revision: isRevised ? revision : undefined,
      },
    })
    navigation.goBack()
  }

  return (
    <FormScaffold
      title={t(`resources.kinds.${opened.kind}.edit`)}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveChanges}
    >
      <ResourceFields kind={opened.kind} form={form} isEditing />
    </FormScaffold>
  )
}

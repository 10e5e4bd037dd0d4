import { useController, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ResourceKind } from '../../api/generated/types.gen'
import { Card, RowGroup } from '../../components/Card'
import { Chip } from '../../components/Chip'
import { TextField } from '../../components/forms/TextField'
import { ToggleRow } from '../../components/ToggleRow'
import { useResources } from '../../hooks/resources'
import { listFolders } from '../../services/resources/library'
import { FileField } from './FileField'
import type { ResourceFormValues } from './resourceFormSchema'
import { SopField } from './SopField'

interface ResourceFieldsProps {
  kind: ResourceKind
  form: UseFormReturn<ResourceFormValues, unknown, ResourceFormValues>
  isEditing?: boolean
}

export function ResourceFields({ kind, form, isEditing }: ResourceFieldsProps) {
  const { t } = useTranslation()
  const { control } = form
  const folders = listFolders(useResources().data ?? [])
  const { field: folder } = useController({ control, name: 'folder' })
  const { field: isPinned } = useController({ control, name: 'isPinned' })
  const { field: requiresRetraining } = useController({ control, name: 'requiresRetraining' })

  function suggestTitle(fileName: string): void {
    if (form.getValues('title') === '') {
      const title = fileName.replace(/\.\w+$/, '')
      form.setValue('title', title, { shouldDirty: true, shouldValidate: true })
    }
  }

  return (
    <>
      <Card className="gap-5">
        <TextField control={control} name="title" label={t('resources.title')} />
        {kind === 'sop' && <SopField control={control} />}
        {(kind === 'pdf' || kind === 'video') && (
          <FileField control={control} kind={kind} onPick={suggestTitle} />
        )}
        {kind === 'link' && (
          <TextField
            control={control}
            name="content"
            label={t('resources.url')}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </Card>
      <Card className="gap-2">
        <TextField
          control={control}
          name="folder"
          label={t('resources.folder')}
          hint={t(folders.length > 0 ? 'resources.folderHint' : 'resources.firstFolderHint')}
        />
        {folders.length > 0 && (
          <View
            role="radiogroup"
            aria-label={t('resources.folders')}
            className="flex-row flex-wrap gap-x-2"
          >
            {folders.map(({ name }) => (
              <Chip
                key={name}
                role="radio"
                label={name}
                isSelected={name === folder.value}
                onPress={() => folder.onChange(name)}
              />
            ))}
          </View>
        )}
      </Card>
      <RowGroup>
        {isEditing && (
          <ToggleRow
            title={t('resources.requireRetraining')}
            subtitle={t('resources.requireRetrainingHint')}
            value={requiresRetraining.value}
            onChange={requiresRetraining.onChange}
          />
        )}
        <ToggleRow
          title={t('resources.pin')}
          subtitle={t(`resources.kinds.${kind}.pinHint`)}
          value={isPinned.value}
          onChange={isPinned.onChange}
        />
      </RowGroup>
    </>
  )
}

import { useTranslation } from 'react-i18next'

import { zResourceFolderRename } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { useRenameResourceFolder } from '../../hooks/resources'
import { useAppForm } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'

export function RenameFolderScreen({ navigation, route }: ScreenProps<'RenameFolder'>) {
  const { t } = useTranslation()
  const { folder } = route.params
  const renameFolder = useRenameResourceFolder()
  const form = useAppForm(zResourceFolderRename, { name: folder, newName: folder })
  return (
    <FormScaffold
      title={t('resources.renameFolder')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async (body) => {
        await renameFolder.submit({ body })
        navigation.popTo('ResourceFolder', { folder: body.newName })
      }}
    >
      <Card>
        <TextField
          control={form.control}
          name="newName"
          label={t('resources.folderName')}
          hint={t('resources.renameFolderHint')}
          autoFocus
        />
      </Card>
    </FormScaffold>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ResourceRead, ResourceUpdate } from '../../api/generated/types.gen'
import { IconButton } from '../../components/IconButton'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { OptionSheet } from '../../components/overlays/OptionSheet'
import { useDeleteResource, useResources, useUpdateResource } from '../../hooks/resources'
import { listFolders } from '../../services/resources/library'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'

/** A leader's actions on a resource. */
export function ResourceMenu({ resource }: { resource: ResourceRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const folders = listFolders(useResources().data ?? [])
  const updateResource = useUpdateResource()
  const deleteResource = useDeleteResource()
  const [openSheet, setOpenSheet] = useState<'actions' | 'folders' | null>(null)
  const { id: resourceId, title, isPinned } = resource
  const path = { resource_id: resourceId }

  async function applyChange(body: ResourceUpdate, successMessage: string): Promise<void> {
    if (await updateResource.perform({ path, body })) {
      showSuccessToast(successMessage)
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('resources.deleteTitle', { title }),
      message: t('resources.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed && (await deleteResource.perform({ path })) && navigation.isFocused()) {
      navigation.goBack()
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.moreOptions')}
        isBusy={updateResource.isPending || deleteResource.isPending}
        requiresConnection
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={title}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            label: t('resources.trainingTitle'),
            icon: 'people',
            onPress: () => navigation.navigate('ResourceTraining', { resourceId }),
          },
          {
            label: t('common.edit'),
            icon: 'pencil',
            onPress: () => navigation.navigate('EditResource', { resourceId }),
          },
          {
            label: t(isPinned ? 'resources.unpin' : 'resources.pin'),
            icon: 'pin',
            onPress: () =>
              applyChange(
                { isPinned: !isPinned },
                t(isPinned ? 'resources.unpinDone' : 'resources.pinDone'),
              ),
          },
          folders.length > 1 && {
            label: t('resources.move'),
            icon: 'folder',
            onPress: () => setOpenSheet('folders'),
          },
          {
            label: t('common.delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <OptionSheet
        isVisible={openSheet === 'folders'}
        title={t('resources.move')}
        options={folders.map(({ name }) => ({ value: name, label: name }))}
        value={resource.folder}
        onSelect={(folder) => applyChange({ folder }, t('resources.moveDone', { folder }))}
        onClose={() => setOpenSheet(null)}
      />
    </>
  )
}

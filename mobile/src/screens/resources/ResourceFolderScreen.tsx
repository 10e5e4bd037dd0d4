import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../../components/IconButton'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { EmptyView } from '../../components/states/EmptyView'
import { useResources } from '../../hooks/resources'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { AddResourceSheet } from './AddResourceSheet'
import { ResourceRow } from './ResourceRow'

export function ResourceFolderScreen({ navigation, route }: ScreenProps<'ResourceFolder'>) {
  const { t } = useTranslation()
  const { isLeader } = useMembership()
  const { folder } = route.params
  const query = useResources()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // The server treats names that differ only in case as one folder.
  const resources = query.data?.filter(
    (resource) => resource.folder.toLowerCase() === folder.toLowerCase(),
  )
  const storedName = resources?.at(0)?.folder

  return (
    <>
      <ListScaffold
        title={storedName ?? folder}
        actions={
          isLeader && (
            <>
              {storedName && (
                <IconButton
                  icon="pencil"
                  accessibilityLabel={t('resources.renameFolder')}
                  requiresConnection
                  onPress={() => navigation.navigate('RenameFolder', { folder: storedName })}
                />
              )}
              <IconButton
                icon="add"
                variant="primary"
                accessibilityLabel={t('resources.add')}
                requiresConnection
                onPress={() => setIsSheetOpen(true)}
              />
            </>
          )
        }
        query={{ ...query, data: resources }}
        renderItem={(resource) => <ResourceRow resource={resource} />}
        empty={
          <EmptyView
            icon="folder-open-outline"
            title={t('resources.emptyFolderTitle')}
            message={t('resources.emptyFolderMessage')}
            action={{ label: t('states.goBack'), onPress: navigation.goBack }}
          />
        }
      />
      <AddResourceSheet
        isVisible={isSheetOpen}
        folder={folder}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}

import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ResourceRead } from '../../api/generated/types.gen'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { IconTile } from '../../components/IconTile'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { ListRow } from '../../components/ListRow'
import { SearchField } from '../../components/SearchField'
import { EmptyView, NoResultsView } from '../../components/states/EmptyView'
import { useSearchText } from '../../hooks/paging'
import { useResources } from '../../hooks/resources'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { listFolders, type ResourceFolder, searchResources } from '../../services/resources/library'
import { joinDetails } from '../../utils/text'
import { AddResourceSheet } from './AddResourceSheet'
import { ResourceRow } from './ResourceRow'

type LibraryItem = ResourceRead | (ResourceFolder & { id: string })

function listItems(resources: ResourceRead[], search: string): LibraryItem[] {
  if (search) {
    return searchResources(resources, search)
  }
  const folders = listFolders(resources).map((folder) => ({ ...folder, id: folder.name }))
  return [...resources.filter(({ isPinned }) => isPinned), ...folders]
}

export function ResourcesScreen({ navigation }: ScreenProps<'Resources'>) {
  const { t } = useTranslation()
  const { isLeader } = useMembership()
  const query = useResources()
  const { text, setText, search } = useSearchText()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const items = useMemo(() => query.data && listItems(query.data, search), [query.data, search])

  function renderItem(item: LibraryItem) {
    if ('kind' in item) {
      return <ResourceRow resource={item} showsFolder />
    }
    return (
      <Card isFlush>
        <ListRow
          title={item.name}
          subtitle={joinDetails(
            t('resources.itemCount', { count: item.resourceCount }),
            item.trainedCount > 0 && t('resources.trainedCount', { count: item.trainedCount }),
          )}
          leading={<IconTile icon="folder" />}
          onPress={() => navigation.navigate('ResourceFolder', { folder: item.name })}
        />
      </Card>
    )
  }

  return (
    <>
      <ListScaffold
        title={t('menu.resources')}
        actions={
          isLeader && (
            <IconButton
              icon="add"
              variant="primary"
              accessibilityLabel={t('resources.add')}
              requiresConnection
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
        query={{ ...query, data: items }}
        header={<SearchField label={t('resources.search')} value={text} onChangeText={setText} />}
        getSectionTitle={
          search
            ? undefined
            : (item) => t('kind' in item ? 'resources.pinnedTitle' : 'resources.folders')
        }
        renderItem={renderItem}
        empty={
          search ? (
            <NoResultsView onClear={() => setText('')} />
          ) : (
            <EmptyView
              icon="library-outline"
              title={t('resources.emptyTitle')}
              message={t(isLeader ? 'resources.emptyLeader' : 'resources.emptyMember')}
              action={
                isLeader && {
                  label: t('resources.add'),
                  icon: 'add',
                  requiresConnection: true,
                  onPress: () => setIsSheetOpen(true),
                }
              }
            />
          )
        }
      />
      <AddResourceSheet isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  )
}

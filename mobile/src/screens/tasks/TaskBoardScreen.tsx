import { useNavigation } from '@react-navigation/native'
import { clsx } from 'clsx'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '../../components/IconButton'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { ScreenFrame } from '../../components/layouts/ScreenFrame'
import { EmptyView, NoResultsView } from '../../components/states/EmptyView'
import { getVisibleData } from '../../components/states/QueryView'
import { useTaskBoard } from '../../hooks/tasks/board'
import type { TaskFilter } from '../../services/tasks/columns'
import { useIsNarrow } from '../../theme/fontScale'
import { Board } from './board/Board'
import { TaskFilters } from './TaskFilters'

export function TaskBoardScreen() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const isNarrow = useIsNarrow()
  const [filter, setFilter] = useState<TaskFilter>({})
  const query = useTaskBoard(filter)
  const board = getVisibleData(query)
  const isFiltered = Boolean(filter.campusId || filter.assigneeId)

  function openForm(): void {
    navigate('TaskForm', {
      campusId: filter.campusId ?? undefined,
      assigneeId: filter.assigneeId ?? undefined,
    })
  }

  const filters = <TaskFilters filter={filter} onChange={setFilter} />
  const frame = {
    title: t('tabs.Tasks'),
    actions: (
      <IconButton
        icon="add"
        variant="primary"
        accessibilityLabel={t('tasks.form.newTitle')}
        requiresConnection
        onPress={openForm}
      />
    ),
  }

  if (board?.columns.some(({ totalCount }) => totalCount > 0)) {
    return (
      <ScreenFrame {...frame}>
        <View className="px-4 pb-1 pt-4">{filters}</View>
        {/* The key discards the pages and scroll offsets of the previous filter. */}
        <Board key={JSON.stringify(filter)} board={board} filter={filter} />
      </ScreenFrame>
    )
  }
  return (
    <DetailScaffold {...frame} query={query} skeletonShape="rows" header={isFiltered && filters}>
      {() =>
        isFiltered ? (
          <NoResultsView onClear={() => setFilter({})} />
        ) : (
          <View className={clsx(!isNarrow && 'pt-24')}>
            <EmptyView
              icon="checkbox-outline"
              title={t('tasks.emptyTitle')}
              message={t('tasks.emptyMessage')}
              action={{
                label: t('tasks.add'),
                icon: 'add',
                requiresConnection: true,
                onPress: openForm,
              }}
            />
          </View>
        )
      }
    </DetailScaffold>
  )
}

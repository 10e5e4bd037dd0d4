import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { TaskColumnRead } from '../../../api/generated/types.gen'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { useBottomInset } from '../../../components/layouts/ScreenFrame'
import { useRefreshControl } from '../../../components/layouts/useRefreshControl'
import { VirtualList } from '../../../components/layouts/VirtualList'
import { NextPageStatus } from '../../../components/states/NextPageStatus'
import type { ColumnPaging } from '../../../hooks/tasks/board'
import { GUTTER } from '../../../theme/tokens'
import { BoardCard } from './BoardCard'
import type { BoardViewport } from './BoardViewport'
import { BOARD_PADDING, type Drag, getCardShifts } from './geometry'

interface BoardColumnProps {
  column: TaskColumnRead
  columnIndex: number
  width: number
  paging: ColumnPaging
  drag: Drag | null
  viewport: BoardViewport
  refetch: () => Promise<unknown>
}

export function BoardColumn({
  column,
  columnIndex,
  paging,
  drag,
  viewport,
  ...props
}: BoardColumnProps) {
  const { t } = useTranslation()
  const bottomInset = useBottomInset()
  const refreshControl = useRefreshControl(props.refetch)
  const title = t(`tasks.statuses.${column.status}`)
  const isReceiving = drag?.status === column.status && drag.task.status !== column.status
  const shifts = drag && getCardShifts(column, drag)

  return (
    <View role="group" aria-label={title} style={{ width: props.width }}>
      {isReceiving && (
        <View
          className="absolute inset-x-0 top-1 rounded-sheet border-2 border-dashed border-link bg-info-fill opacity-60"
          style={{ bottom: bottomInset + BOARD_PADDING }}
        />
      )}
      <Pressable
        role="button"
        aria-label={t('tasks.columnLabel', { status: title, count: column.totalCount })}
        onPress={() => viewport.showColumn(columnIndex)}
        className="min-h-12 flex-row items-center gap-2 px-3 pb-1 pt-2 active:opacity-60"
      >
        <AppText variant="section" numberOfLines={1} className="shrink">
          {title}
        </AppText>
        <Badge label={String(column.totalCount)} />
      </Pressable>
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) =>
          viewport.setListBounds(layout.y, layout.height - bottomInset)
        }
      >
        <VirtualList
          ref={(list) => viewport.setList(columnIndex, list)}
          data={column.items}
          extraData={drag}
          keyExtractor={(task) => task.id}
          renderItem={({ item, index }) => (
            <BoardCard task={item} shift={shifts?.[index]} isLifted={item.id === drag?.task.id} />
          )}
          onEndReached={paging.loadMore}
          refreshControl={refreshControl}
          scrollEnabled={!drag}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingBottom: bottomInset + GUTTER + (drag?.height ?? 0) }}
          ListEmptyComponent={
            isReceiving ? null : (
              <View className="mx-2 rounded-card border border-dashed border-outline p-6">
                <AppText color="secondary" className="text-center">
                  {t(`tasks.emptyColumns.${column.status}`)}
                </AppText>
              </View>
            )
          }
          ListFooterComponent={
            <View className="px-2">
              <NextPageStatus
                isLoading={paging.isLoading}
                hasFailed={paging.hasFailed}
                onRetry={paging.loadMore}
              />
            </View>
          }
        />
      </View>
    </View>
  )
}

import { useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import type { TaskBoardRead } from '../../../api/generated/types.gen'
import { useBoardColumns } from '../../../hooks/tasks/board'
import type { TaskFilter } from '../../../services/tasks/columns'
import { useIsOnline } from '../../../stores/connectivityStore'
import { BoardColumn } from './BoardColumn'
import { BoardViewport } from './BoardViewport'
import { BOARD_PADDING, getColumnWidth, getPageOffset } from './geometry'
import { LiftedCard } from './LiftedCard'
import { useBoardDrag } from './useBoardDrag'

interface BoardProps {
  board: TaskBoardRead
  filter: TaskFilter
}

/** Three columns that page sideways, with cards that a long press lifts. */
export function Board({ board, filter }: BoardProps) {
  const { width } = useWindowDimensions()
  const isOnline = useIsOnline()
  const [viewport] = useState(() => new BoardViewport())
  const { columns, getPaging, moveTask, refetch } = useBoardColumns(board.columns, filter)
  const { gesture, drag, pointer } = useBoardDrag({
    viewport,
    columns,
    isEnabled: isOnline,
    onMove: moveTask,
  })
  const columnWidth = getColumnWidth(width)

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={{ flex: 1, overflow: 'hidden' }}
        onLayout={() => viewport.setWidth(width)}
      >
        <ScrollView
          ref={(pager) => viewport.setPager(pager)}
          horizontal
          scrollEnabled={!drag}
          showsHorizontalScrollIndicator={false}
          snapToOffsets={columns.map((_column, index) => getPageOffset(width, index))}
          decelerationRate="fast"
          disableIntervalMomentum
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => viewport.setScrollX(nativeEvent.contentOffset.x)}
          contentContainerStyle={{ paddingHorizontal: BOARD_PADDING }}
        >
          {columns.map((column, index) => (
            <BoardColumn
              key={column.status}
              column={column}
              columnIndex={index}
              width={columnWidth}
              paging={getPaging(column.status)}
              drag={drag}
              viewport={viewport}
              refetch={refetch}
            />
          ))}
        </ScrollView>
        {drag && (
          <LiftedCard drag={drag} pointer={pointer} width={columnWidth - BOARD_PADDING * 2} />
        )}
      </View>
    </GestureDetector>
  )
}

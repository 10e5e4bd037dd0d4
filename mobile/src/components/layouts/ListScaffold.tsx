import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { SectionHeader } from '../Section'
import { NextPageStatus } from '../states/NextPageStatus'
import { getVisibleData, type QueryState, QueryView } from '../states/QueryView'
import { ReloadIndicator } from '../states/ReloadIndicator'
import { Skeleton } from '../states/Skeleton'
import { ScreenFrame, type ScreenFrameProps, useContentPadding } from './ScreenFrame'
import { useRefreshControl } from './useRefreshControl'
import { VirtualList } from './VirtualList'

/** A plain query of a list, or an infinite query with `buildPagingOptions`. */
export interface ListQueryState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean
  isFetchingNextPage?: boolean
  isFetchNextPageError?: boolean
  fetchNextPage?: () => Promise<unknown>
}

interface ListScaffoldProps<Item> extends ScreenFrameProps {
  query: ListQueryState<Item>
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem: (item: Item) => ReactElement
  /** Starts a section above each item whose title differs from that of the item before it. */
  getSectionTitle?: (item: Item) => string
  /** The search box and filters. They stay in every state. */
  header?: ReactNode
  /** An `EmptyView`, or a `NoResultsView` while a filter is set. */
  empty: ReactNode
}

/** A virtualized list with paging, pull to refresh and every state. */
export function ListScaffold<Item extends { id: string }>({
  query,
  renderItem,
  getSectionTitle,
  header,
  empty,
  ...frame
}: ListScaffoldProps<Item>) {
  const padding = useContentPadding(Boolean(frame.footer))
  const refreshControl = useRefreshControl(query.refetch)
  const items = getVisibleData(query) ?? []

  function renderRow({ item, index }: { item: Item; index: number }) {
    const title = getSectionTitle?.(item)
    const startsSection = index === 0 || title !== getSectionTitle?.(items[index - 1])
    return (
      <View className="gap-2.5 pb-2.5">
        {title && startsSection ? <SectionHeader title={title} /> : null}
        {renderItem(item)}
      </View>
    )
  }

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.()
    }
  }

  return (
    <ScreenFrame {...frame}>
      <VirtualList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        onEndReached={fetchNextPage}
        refreshControl={refreshControl}
        contentContainerStyle={padding}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (query.isPlaceholderData ? <Skeleton /> : empty)}
          </QueryView>
        }
        ListFooterComponent={
          <NextPageStatus
            isLoading={query.isFetchingNextPage}
            hasFailed={query.isFetchNextPageError}
            onRetry={fetchNextPage}
          />
        }
      />
      {query.isPlaceholderData && items.length > 0 && <ReloadIndicator />}
    </ScreenFrame>
  )
}

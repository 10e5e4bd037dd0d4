import type { PropsWithChildren, ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'

import { type QueryState, QueryView } from '../states/QueryView'
import type { SkeletonShape } from '../states/Skeleton'
import { KeyboardScrollView } from './KeyboardScrollView'
import { ScreenFrame, type ScreenFrameProps, useContentPadding } from './ScreenFrame'
import { useRefreshControl } from './useRefreshControl'

type ScrollScaffoldProps = PropsWithChildren<
  ScreenFrameProps & Pick<ScrollViewProps, 'refreshControl' | 'onScroll'>
>

/** A scrolling screen whose content needs no query. */
export function ScrollScaffold({
  refreshControl,
  onScroll,
  children,
  ...frame
}: ScrollScaffoldProps) {
  const padding = useContentPadding(Boolean(frame.footer))
  return (
    <ScreenFrame {...frame}>
      <KeyboardScrollView
        refreshControl={refreshControl}
        onScroll={onScroll}
        contentContainerStyle={{ ...padding, gap: 12 }}
      >
        {children}
      </KeyboardScrollView>
    </ScreenFrame>
  )
}

interface DetailScaffoldProps<Data> extends ScreenFrameProps, Pick<ScrollViewProps, 'onScroll'> {
  query: QueryState<Data>
  /** Shown in every state, above the content. */
  header?: ReactNode
  skeletonShape?: SkeletonShape
  children: (data: Data) => ReactNode
}

/** A scrolling screen that shows one query, with pull to refresh and every state. */
export function DetailScaffold<Data>({
  query,
  header,
  skeletonShape = 'detail',
  children,
  ...frame
}: DetailScaffoldProps<Data>) {
  const refreshControl = useRefreshControl(query.refetch)
  return (
    <ScrollScaffold {...frame} refreshControl={refreshControl}>
      {header}
      <QueryView query={query} skeletonShape={skeletonShape}>
        {children}
      </QueryView>
    </ScrollScaffold>
  )
}

import type { ReactNode } from 'react'

import { getVisibleData, type QueryState } from '../states/QueryView'
import { DetailScaffold } from './DetailScaffold'

interface QueryGateProps<Data> {
  title: string
  query: QueryState<Data>
  /** Returns a whole screen. */
  children: (data: Data) => ReactNode
}

/** Shows a query's states until its data is ready, such as the record that a form edits. */
export function QueryGate<Data>({ title, query, children }: QueryGateProps<Data>) {
  const data = getVisibleData(query)
  if (data !== undefined) {
    return children(data)
  }
  return (
    <DetailScaffold title={title} query={query}>
      {() => null}
    </DetailScaffold>
  )
}

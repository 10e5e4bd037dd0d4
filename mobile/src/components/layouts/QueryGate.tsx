import { createContext, type ReactNode, useState } from 'react'

import { isRefusal } from '../../api/errors'
import { getVisibleData, type QueryState } from '../states/QueryView'
import { DetailScaffold } from './DetailScaffold'

/** Lets a form tell the gate around it whether it holds unsaved input. */
export const UnsavedInputContext = createContext<(hasUnsavedInput: boolean) => void>(() => {})

interface QueryGateProps<Data> {
  title: string
  query: QueryState<Data>
  /** Returns a whole screen. */
  children: (data: Data) => ReactNode
}

/** Shows a query's states until its data is ready, such as the record that a form edits. */
export function QueryGate<Data>({ title, query, children }: QueryGateProps<Data>) {
  const currentData = getVisibleData(query)
  // The cache can be cleared under an open form, which must not lose what was typed in it.
  const [dataOfEditedForm, setDataOfEditedForm] = useState<Data>()
  const isReloading = currentData === undefined && !isRefusal(query.error)
  const data = isReloading ? dataOfEditedForm : currentData

  function reportUnsavedInput(hasUnsavedInput: boolean): void {
    setDataOfEditedForm(hasUnsavedInput ? data : undefined)
  }

  if (data !== undefined) {
    return <UnsavedInputContext value={reportUnsavedInput}>{children(data)}</UnsavedInputContext>
  }
  return (
    <DetailScaffold title={title} query={query}>
      {() => null}
    </DetailScaffold>
  )
}

import type { ReactNode } from 'react'

import type { EventRead, ShiftRead } from '../../api/generated/types.gen'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { RefusalView } from '../../components/states/ErrorView'
import { useEvent } from '../../hooks/schedule/events'

interface ShiftGateProps {
  title: string
  eventId: string
  shiftId: string
  /** Returns a whole screen. */
  children: (event: EventRead, shift: ShiftRead) => ReactNode
}

/** Shows an event's query states until its shift is ready, or that the shift is gone. */
export function ShiftGate({ title, eventId, shiftId, children }: ShiftGateProps) {
  return (
    <QueryGate title={title} query={useEvent(eventId)}>
      {(event) => {
        const shift = event.shifts.find(({ id }) => id === shiftId)
        return shift ? (
          children(event, shift)
        ) : (
          <ScrollScaffold title={title}>
            <RefusalView reason="notFound" />
          </ScrollScaffold>
        )
      }}
    </QueryGate>
  )
}

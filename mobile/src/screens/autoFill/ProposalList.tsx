import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AutoFillProposalRead } from '../../api/generated/types.gen'
import { useContentPadding } from '../../components/layouts/ScreenFrame'
import { VirtualList } from '../../components/layouts/VirtualList'
import { SegmentedControl } from '../../components/SegmentedControl'
import { EmptyView } from '../../components/states/EmptyView'
import {
  computeLoads,
  countUnfilledSlots,
  type DraftEvent,
  type DraftLoad,
  type DraftShift,
  type DraftSlot,
  getShiftCount,
  groupByEvent,
} from './draft'
import { LoadRow } from './LoadRow'
import { ProposedEventCard } from './ProposedEventCard'

const VIEWS = ['shifts', 'open', 'people'] as const

interface ProposalListProps {
  proposal: AutoFillProposalRead
  shifts: DraftShift[]
  summary: ReactNode
  onSelectSlot: (slot: DraftSlot) => void
}

/** A virtualized list of the draft: by event, its open slots only, or by person. */
export function ProposalList({ proposal, shifts, summary, onSelectSlot }: ProposalListProps) {
  const { t } = useTranslation()
  const padding = useContentPadding(true)
  const [view, setView] = useState<(typeof VIEWS)[number]>('shifts')
  const itemsByView = useMemo(
    () => ({
      shifts: groupByEvent(shifts),
      open: groupByEvent(shifts.filter((shift) => countUnfilledSlots(shift) > 0)),
      people: computeLoads(proposal, shifts),
    }),
    [proposal, shifts],
  )
  const unfilledCount = shifts.reduce((total, shift) => total + countUnfilledSlots(shift), 0)
  const maxShiftCount = Math.max(1, ...itemsByView.people.map(getShiftCount))

  return (
    <VirtualList<DraftEvent | DraftLoad>
      data={itemsByView[view]}
      keyExtractor={(item) => item.id}
      getItemType={(item) => ('person' in item ? 'load' : 'event')}
      renderItem={({ item }) => (
        <View className="pb-2.5">
          {'person' in item ? (
            <LoadRow load={item} maxShiftCount={maxShiftCount} />
          ) : (
            <ProposedEventCard event={item} onSelectSlot={onSelectSlot} />
          )}
        </View>
      )}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {summary}
          <SegmentedControl
            value={view}
            onChange={setView}
            segments={VIEWS.map((value) => ({
              value,
              label: t(`autoFill.proposal.views.${value}`),
              count: value === 'open' ? unfilledCount : undefined,
            }))}
          />
        </View>
      }
      ListEmptyComponent={
        view === 'people' ? (
          <EmptyView
            icon="people-outline"
            title={t('autoFill.proposal.noPeopleTitle')}
            message={t('autoFill.proposal.noPeopleMessage')}
          />
        ) : (
          <EmptyView
            icon="checkmark-done"
            tone="success"
            title={t('autoFill.proposal.allFilledTitle')}
            message={t('autoFill.proposal.allFilledMessage')}
          />
        )
      }
    />
  )
}

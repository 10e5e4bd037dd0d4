import { t } from 'i18next'
import { useState } from 'react'
import { View } from 'react-native'

import type { CandidateRead, ShiftCandidatesRead } from '../../api/generated/types.gen'
import { Divider } from '../../components/Card'
import { VirtualList } from '../../components/layouts/VirtualList'
import { Sheet } from '../../components/overlays/Sheet'
import { SearchField } from '../../components/SearchField'
import { SectionHeader } from '../../components/Section'
import { EmptyCard, NoResultsView } from '../../components/states/EmptyView'
import { getVisibleData, type QueryState, QueryView } from '../../components/states/QueryView'
import { includesSearch, joinDetails } from '../../utils/text'
import { formatDay } from '../../utils/wallTime'
import { CandidateRow } from './CandidateRow'
import { describeRequirements } from './slotText'

interface CandidateSheetProps {
  roleName: string
  /** From `useShiftCandidates`. */
  query: QueryState<ShiftCandidatesRead>
  excludedIds?: string[]
  /** The candidate whose choice is being saved. */
  pendingId?: string
  /** The caller confirms any warnings, with `confirmOverride`, and closes the sheet. */
  onChoose: (candidate: CandidateRead) => void
  onClose: () => void
}

function describeShift(shift: ShiftCandidatesRead): string {
  return joinDetails(
    formatDay(shift.startsAt),
    describeRequirements(shift.requiredAccoladeNames),
    t('schedule.slots.openOfTotal', { openCount: shift.openCount, count: shift.slotCount }),
  )
}

/** Picks a person for a shift, best fits first. Mounted while the user picks. */
export function CandidateSheet({
  roleName,
  query,
  excludedIds = [],
  pendingId,
  onChoose,
  onClose,
}: CandidateSheetProps) {
  const [search, setSearch] = useState('')
  const shift = getVisibleData(query)
  const candidates = (shift?.candidates ?? []).filter(
    ({ id, name }) => !excludedIds.includes(id) && includesSearch(name, search),
  )

  function renderCandidate({ item, index }: { item: CandidateRead; index: number }) {
    const startsSection = item.isBestFit !== candidates[index - 1]?.isBestFit
    return (
      <>
        {startsSection ? (
          <View className="px-4 pt-2">
            <SectionHeader
              title={t(`schedule.candidates.${item.isBestFit ? 'bestFit' : 'others'}`)}
            />
          </View>
        ) : (
          <Divider />
        )}
        <CandidateRow
          candidate={item}
          isBusy={item.id === pendingId}
          isDisabled={pendingId !== undefined && item.id !== pendingId}
          onChoose={() => onChoose(item)}
        />
      </>
    )
  }

  return (
    <Sheet
      isVisible
      hasList
      title={t('schedule.candidates.title', { roleName })}
      subtitle={shift && describeShift(shift)}
      onClose={onClose}
      header={
        <SearchField
          label={t('schedule.candidates.search')}
          value={search}
          onChangeText={setSearch}
        />
      }
    >
      <VirtualList
        data={candidates}
        keyExtractor={(candidate) => candidate.id}
        renderItem={renderCandidate}
        ListEmptyComponent={
          <View className="p-4">
            <QueryView query={query}>
              {() =>
                search ? (
                  <NoResultsView onClear={() => setSearch('')} />
                ) : (
                  <EmptyCard message={t('schedule.candidates.everyoneAssigned')} />
                )
              }
            </QueryView>
          </View>
        }
      />
    </Sheet>
  )
}

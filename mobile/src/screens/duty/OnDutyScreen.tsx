import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { DutyRosterEntryRead } from '../../api/generated/types.gen'
import { RowGroup } from '../../components/Card'
import { ChipRow } from '../../components/Chip'
import { FilterChip } from '../../components/FilterChip'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { Section } from '../../components/Section'
import { EmptyView } from '../../components/states/EmptyView'
import { useCampusOptions } from '../../hooks/campuses'
import { useDutyRoster } from '../../hooks/duty'
import { DutyRosterRow } from './DutyRosterRow'

export function OnDutyScreen() {
  const { t } = useTranslation()
  const [campusId, setCampusId] = useState<string>()
  const campusOptions = useCampusOptions()

  return (
    <DetailScaffold
      title={t('duty.title')}
      query={useDutyRoster(campusId)}
      skeletonShape="rows"
      header={
        campusOptions.length > 1 && (
          <ChipRow>
            <FilterChip
              title={t('common.campus')}
              allLabel={t('duty.ownCampuses')}
              options={campusOptions}
              value={campusId}
              onChange={setCampusId}
            />
          </ChipRow>
        )
      }
    >
      {(entries) =>
        entries.length === 0 ? (
          <EmptyView
            icon="shield-outline"
            title={t('duty.emptyTitle')}
            message={t('duty.emptyMessage')}
          />
        ) : (
          <>
            <RosterSection
              titleKey="duty.checkedInSection"
              entries={entries.filter((entry) => entry.checkedInAt)}
            />
            <RosterSection
              titleKey="duty.expectedSection"
              entries={entries.filter((entry) => !entry.checkedInAt)}
            />
          </>
        )
      }
    </DetailScaffold>
  )
}

interface RosterSectionProps {
  titleKey: 'duty.checkedInSection' | 'duty.expectedSection'
  entries: DutyRosterEntryRead[]
}

function RosterSection({ titleKey, entries }: RosterSectionProps) {
  const { t } = useTranslation()
  if (entries.length === 0) {
    return null
  }
  return (
    <Section title={t(titleKey, { count: entries.length })}>
      <RowGroup>
        {entries.map((entry) => (
          <DutyRosterRow key={entry.assignmentId} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  )
}

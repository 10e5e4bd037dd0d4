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
          <Roster entries={entries} />
        )
      }
    </DetailScaffold>
  )
}

function Roster({ entries }: { entries: DutyRosterEntryRead[] }) {
  const { t } = useTranslation()
  const hasSeveralCampuses = new Set(entries.map(({ campusId }) => campusId)).size > 1
  const sections = [
    { titleKey: 'duty.checkedInSection', rows: entries.filter((entry) => entry.checkedInAt) },
    { titleKey: 'duty.expectedSection', rows: entries.filter((entry) => !entry.checkedInAt) },
  ] as const

  return sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ titleKey, rows }) => (
      <Section key={titleKey} title={t(titleKey, { count: rows.length })}>
        <RowGroup>
          {rows.map((entry) => (
            <DutyRosterRow
              key={entry.assignmentId}
              entry={entry}
              showsCampus={hasSeveralCampuses}
            />
          ))}
        </RowGroup>
      </Section>
    ))
}

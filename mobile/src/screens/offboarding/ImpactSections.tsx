import { Children, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import type { DeactivationImpactRead, DepartureImpactRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { ShiftRow } from '../schedule/ShiftRow'

interface ImpactSectionsProps extends PropsWithChildren {
  impact: DeactivationImpactRead | DepartureImpactRead
}

/** What ending a membership changes. `children` are the first rows of the changes. */
export function ImpactSections({ impact, children }: ImpactSectionsProps) {
  const { t } = useTranslation()
  const { futureShifts, futureShiftCount, rotationCount, openTaskCount } = impact
  const unlistedShiftCount = futureShiftCount - futureShifts.length
  return (
    <>
      <Section title={t('offboarding.whatChanges')}>
        <RowGroup>
          {Children.toArray(children)}
          {futureShiftCount > 0 ? (
            <ListRow
              leading={<IconTile icon="calendar" tone="warning" />}
              title={t('offboarding.shifts', { count: futureShiftCount })}
              subtitle={t('offboarding.shiftsDetail')}
            />
          ) : (
            <ListRow
              leading={<IconTile icon="calendar" tone="neutral" />}
              title={t('offboarding.noShifts')}
            />
          )}
          {rotationCount > 0 && (
            <ListRow
              leading={<IconTile icon="repeat" tone="warning" />}
              title={t('offboarding.rotations', { count: rotationCount })}
            />
          )}
          {openTaskCount > 0 && (
            <ListRow
              leading={<IconTile icon="checkbox" tone="warning" />}
              title={t('offboarding.tasks', { count: openTaskCount })}
              subtitle={t('offboarding.tasksDetail')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('offboarding.whatStays')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="document-text" tone="success" />}
            title={t('offboarding.history')}
            subtitle={t('offboarding.historyDetail')}
          />
        </RowGroup>
      </Section>
      {futureShiftCount > 0 && (
        <Section title={t('offboarding.shiftsTitle')}>
          <RowGroup>
            {futureShifts.map((shift) => (
              <ShiftRow key={shift.id} shift={shift} />
            ))}
          </RowGroup>
          {unlistedShiftCount > 0 && (
            <AppText variant="secondary" className="px-1">
              {t('offboarding.moreShifts', { count: unlistedShiftCount })}
            </AppText>
          )}
        </Section>
      )}
    </>
  )
}

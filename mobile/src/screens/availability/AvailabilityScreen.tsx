import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useAvailability } from '../../hooks/availability'
import type { ScreenProps } from '../../navigation/types'
import { UnavailabilityCard } from './UnavailabilityCard'
import { describeWeeks } from './weeks'

export function AvailabilityScreen({ navigation }: ScreenProps<'Availability'>) {
  const { t } = useTranslation()
  return (
    <DetailScaffold title={t('availability.title')} query={useAvailability()} skeletonShape="rows">
      {({ unavailabilities, weeks, monthlyMaximum }) => (
        <>
          <Section title={t('availability.away.title')}>
            {unavailabilities.length === 0 && (
              <RowGroup>
                <ListRow
                  leading={<IconTile icon="airplane-outline" tone="neutral" />}
                  title={t('availability.away.emptyTitle')}
                  subtitle={t('availability.away.emptyMessage')}
                />
              </RowGroup>
            )}
            {unavailabilities.map((unavailability) => (
              <UnavailabilityCard key={unavailability.id} unavailability={unavailability} />
            ))}
            <Button
              label={t('availability.away.add')}
              icon="add"
              requiresConnection
              onPress={() => navigation.navigate('UnavailabilityForm')}
            />
          </Section>
          <Section title={t('availability.preference.title')}>
            <RowGroup>
              <ListRow
                leading={<IconTile icon="repeat" />}
                title={t('availability.preference.weeks')}
                subtitle={describeWeeks(weeks)}
                onPress={() => navigation.navigate('ServingPreference')}
              />
              <ListRow
                leading={<IconTile icon="speedometer" />}
                title={t('availability.preference.maximum')}
                subtitle={
                  monthlyMaximum === null
                    ? t('availability.preference.noMaximum')
                    : t('availability.preference.maximumValue', { count: monthlyMaximum })
                }
                onPress={() => navigation.navigate('ServingPreference')}
              />
            </RowGroup>
          </Section>
          <Section title={t('availability.feed.title')}>
            <RowGroup>
              <ListRow
                leading={<IconTile icon="calendar" tone="success" />}
                title={t('availability.feed.row')}
                subtitle={t('availability.feed.rowHint')}
                onPress={() => navigation.navigate('CalendarFeed')}
              />
            </RowGroup>
          </Section>
        </>
      )}
    </DetailScaffold>
  )
}

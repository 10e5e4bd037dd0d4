import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { IncidentCategory, IncidentMonthSummary } from '../../api/generated/types.gen'
import { zIncidentCategory } from '../../api/generated/zod.gen'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { FilterChip } from '../../components/FilterChip'
import { Icon } from '../../components/Icon'
import { Section } from '../../components/Section'
import { EmptyCard } from '../../components/states/EmptyView'
import { formatWallTime } from '../../utils/wallTime'
import { CATEGORY_COLORS, IncidentChart } from './IncidentChart'

function countIncidents(months: IncidentMonthSummary[], category?: IncidentCategory): number {
  return months
    .flatMap((month) => month.categories)
    .filter((entry) => category === undefined || entry.category === category)
    .reduce((total, { count }) => total + count, 0)
}

/** The legend counts each category for the chosen period, so no figure depends on color. */
export function IncidentTrendSection({ months }: { months: IncidentMonthSummary[] }) {
  const { t } = useTranslation()
  const [selectedFirstDay, setSelectedFirstDay] = useState<string>()
  const selectedMonth = months.find(({ firstDay }) => firstDay === selectedFirstDay)
  const countedMonths = selectedMonth ? [selectedMonth] : months

  return (
    <Section title={t('operationsSummary.chart.title')}>
      {countIncidents(months) === 0 ? (
        <EmptyCard message={t('operationsSummary.chart.empty')} />
      ) : (
        <Card className="gap-3">
          <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText variant="title">
              {t('operationsSummary.chart.total', { count: countIncidents(countedMonths) })}
            </AppText>
            <FilterChip
              title={t('operationsSummary.chart.period')}
              allLabel={t('operationsSummary.lastYear')}
              options={months
                .map(({ firstDay }) => ({
                  value: firstDay,
                  label: formatWallTime(firstDay, 'MMMM yyyy'),
                }))
                .reverse()}
              value={selectedFirstDay}
              onChange={setSelectedFirstDay}
            />
          </View>
          <IncidentChart months={months} selectedMonth={selectedMonth} />
          <View className="gap-1.5">
            {zIncidentCategory.options.map((category) => (
              <View key={category} accessible className="flex-row items-center gap-2">
                <Icon name="square" size={14} color={CATEGORY_COLORS[category]} />
                <AppText className="flex-1">{t(`incidents.categories.${category}`)}</AppText>
                <AppText variant="rowTitle">{countIncidents(countedMonths, category)}</AppText>
              </View>
            ))}
          </View>
        </Card>
      )}
    </Section>
  )
}

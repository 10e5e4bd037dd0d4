import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { Section } from '../../components/Section'

const COLLAPSED_ROW_COUNT = 3

interface SummarySectionProps<Item> {
  title: string
  /** `count` exceeds the length of `items` when the server has left rows out. */
  section: { count: number; items: Item[] }
  /** Returns a row with a `key`. */
  renderRow: (item: Item) => ReactElement
}

export function SummarySection<Item>({ title, section, renderRow }: SummarySectionProps<Item>) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const { count, items } = section
  if (count === 0) {
    return null
  }
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)

  return (
    <Section title={t('operationsSummary.sectionTitle', { title, count })}>
      <RowGroup>
        {shownItems.map(renderRow)}
        {shownItems.length < items.length && (
          <Button
            label={t('operationsSummary.showMore', { count: items.length - shownItems.length })}
            variant="link"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isExpanded && count > items.length && (
          <AppText variant="secondary" className="p-4 text-center">
            {t('operationsSummary.omitted', { count: count - items.length })}
          </AppText>
        )}
      </RowGroup>
    </Section>
  )
}

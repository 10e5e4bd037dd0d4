import { subDays } from 'date-fns/subDays'
import { t } from 'i18next'
import { useState } from 'react'
import { View } from 'react-native'
import * as z from 'zod'

import { Button } from '../../components/Button'
import { Chip } from '../../components/Chip'
import { DateTimeField } from '../../components/forms/DateTimeField'
import { Sheet } from '../../components/overlays/Sheet'
import { useAppForm } from '../../hooks/useAppForm'
import { formatDate, getChurchNow, toRequestDate } from '../../utils/wallTime'

/** Inclusive dates, named as a list's query takes them. */
export interface DateRange {
  fromDate?: string | null
  toDate?: string | null
}

const PRESET_DAY_COUNTS = [7, 30, 90]

const RANGE_SCHEMA = z
  .object({ fromDate: z.string().nullish(), toDate: z.string().nullish() })
  .refine((range) => !range.fromDate || !range.toDate || range.fromDate <= range.toDate, {
    path: ['toDate'],
    error: () => t('incidents.dates.outOfOrder'),
  })

function describeRange({ fromDate, toDate }: DateRange): string {
  if (fromDate && toDate) {
    return [...new Set([fromDate, toDate])].map(formatDate).join(' – ')
  }
  if (fromDate) {
    return t('incidents.dates.since', { date: formatDate(fromDate) })
  }
  return toDate
    ? t('incidents.dates.until', { date: formatDate(toDate) })
    : t('incidents.dates.any')
}

interface DateRangeChipProps {
  value: DateRange
  onChange: (range: DateRange) => void
}

export function DateRangeChip({ value, onChange }: DateRangeChipProps) {
  const [isOpen, setIsOpen] = useState(false)
  const form = useAppForm(RANGE_SCHEMA, {})
  const label = describeRange(value)
  const isSelected = Boolean(value.fromDate || value.toDate)

  function openSheet(): void {
    form.reset({ fromDate: value.fromDate ?? null, toDate: value.toDate ?? null })
    setIsOpen(true)
  }

  function applyRange(range: DateRange): void {
    setIsOpen(false)
    onChange({ fromDate: range.fromDate ?? undefined, toDate: range.toDate ?? undefined })
  }

  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`${t('incidents.dates.title')}: ${label}`}
        isSelected={isSelected}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={t('incidents.dates.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button label={t('incidents.dates.apply')} onPress={form.handleSubmit(applyRange)} />
        }
      >
        <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
          <Chip
            role="radio"
            label={t('incidents.dates.any')}
            isSelected={!isSelected}
            onPress={() => applyRange({})}
          />
          {PRESET_DAY_COUNTS.map((dayCount) => {
            const fromDate = toRequestDate(subDays(getChurchNow(), dayCount - 1))
            return (
              <Chip
                key={dayCount}
                role="radio"
                label={t('incidents.dates.lastDays', { count: dayCount })}
                isSelected={value.fromDate === fromDate && !value.toDate}
                onPress={() => applyRange({ fromDate })}
              />
            )
          })}
        </View>
        <DateTimeField
          control={form.control}
          name="fromDate"
          label={t('incidents.dates.from')}
          mode="date"
          isClearable
        />
        <DateTimeField
          control={form.control}
          name="toDate"
          label={t('incidents.dates.to')}
          mode="date"
          isClearable
        />
      </Sheet>
    </>
  )
}

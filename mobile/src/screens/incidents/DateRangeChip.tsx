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
  from_date?: string | null
  to_date?: string | null
}

const PRESET_DAY_COUNTS = [7, 30, 90]

const RANGE_SCHEMA = z
  .object({ from_date: z.string().nullish(), to_date: z.string().nullish() })
  .refine((range) => !range.from_date || !range.to_date || range.from_date <= range.to_date, {
    path: ['to_date'],
    error: () => t('incidents.dates.outOfOrder'),
  })

function describeRange({ from_date: fromDate, to_date: toDate }: DateRange): string {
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
  const isSelected = Boolean(value.from_date || value.to_date)

  function openSheet(): void {
    form.reset({ from_date: value.from_date ?? null, to_date: value.to_date ?? null })
    setIsOpen(true)
  }

  function applyRange(range: DateRange): void {
    setIsOpen(false)
    onChange({ from_date: range.from_date ?? undefined, to_date: range.to_date ?? undefined })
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
                isSelected={value.from_date === fromDate && !value.to_date}
                onPress={() => applyRange({ from_date: fromDate })}
              />
            )
          })}
        </View>
        <DateTimeField
          control={form.control}
          name="from_date"
          label={t('incidents.dates.from')}
          mode="date"
          isClearable
        />
        <DateTimeField
          control={form.control}
          name="to_date"
          label={t('incidents.dates.to')}
          mode="date"
          isClearable
        />
      </Sheet>
    </>
  )
}

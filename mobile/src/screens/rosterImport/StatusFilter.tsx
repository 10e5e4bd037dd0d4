import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { RosterPreviewRead, RosterRowStatus } from '../../api/generated/types.gen'
import { Chip } from '../../components/Chip'

interface StatusFilterProps {
  preview: RosterPreviewRead
  value: RosterRowStatus | undefined
  onChange: (status: RosterRowStatus | undefined) => void
}

/** The count of each kind of row. A tap shows only that kind, and a second tap shows all. */
export function StatusFilter({ preview, value, onChange }: StatusFilterProps) {
  const { t } = useTranslation()
  const counts = [
    { status: 'new', count: preview.newCount },
    { status: 'existing', count: preview.existingCount },
    { status: 'invalid', count: preview.invalidCount },
  ] as const
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      {counts
        .filter(({ status, count }) => count > 0 || status === value)
        .map(({ status, count }) => (
          <Chip
            key={status}
            label={t(`rosterImport.filters.${status}`, { count })}
            isSelected={status === value}
            onPress={() => onChange(status === value ? undefined : status)}
          />
        ))}
    </View>
  )
}

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { EmergencyType } from '../../api/generated/types.gen'
import { zEmergencyType } from '../../api/generated/zod.gen'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { useIsNarrow } from '../../theme/fontScale'
import { EMERGENCY_ICONS } from './presentation'

// Below this width, at the user's text size, the longest label would break inside a word.
const MIN_TWO_COLUMN_WIDTH = 350

interface EmergencyTypePickerProps {
  value: EmergencyType | undefined
  onChange: (type: EmergencyType) => void
}

export function EmergencyTypePicker({ value, onChange }: EmergencyTypePickerProps) {
  const { t } = useTranslation()
  const hasTwoColumns = !useIsNarrow(MIN_TWO_COLUMN_WIDTH)
  return (
    <View
      role="radiogroup"
      aria-label={t('emergencies.raise.type')}
      className="flex-row flex-wrap gap-2"
    >
      {zEmergencyType.options.map((type) => {
        const isSelected = type === value
        return (
          <Pressable
            key={type}
            role="radio"
            aria-label={t(`emergencies.types.${type}`)}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            className={clsx(
              'grow flex-row items-center gap-2 rounded-button border px-3 py-2 active:opacity-70',
              hasTwoColumns ? 'min-h-16 basis-2/5' : 'min-h-12 basis-full',
              isSelected ? 'border-alarm bg-alarm' : 'border-card-edge bg-card',
            )}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : EMERGENCY_ICONS[type]}
              size={24}
              color={isSelected ? 'white' : 'danger'}
            />
            <AppText variant="rowTitle" color={isSelected ? 'white' : 'default'} className="shrink">
              {t(`emergencies.types.${type}`)}
            </AppText>
          </Pressable>
        )
      })}
    </View>
  )
}

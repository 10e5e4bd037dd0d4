import { clsx } from 'clsx'
import { Pressable, View } from 'react-native'

import { AppText } from './AppText'
import { Badge } from './Badge'

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string; count?: number }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap rounded-button border border-card-edge bg-card p-1"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value
        return (
          <Pressable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(segment.value)}
            className={clsx(
              'min-h-10 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-[14px] px-1 py-1.5 active:opacity-70',
              isSelected && 'bg-primary',
            )}
          >
            <AppText
              variant="label"
              color={isSelected ? 'white' : 'secondary'}
              className="shrink text-center"
            >
              {segment.label}
            </AppText>
            {segment.count ? <Badge label={String(segment.count)} /> : null}
          </Pressable>
        )
      })}
    </View>
  )
}

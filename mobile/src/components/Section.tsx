import type { PropsWithChildren } from 'react'
import { Pressable, View } from 'react-native'

import { AppText } from './AppText'

interface SectionHeaderProps {
  title: string
  action?: { label: string; onPress: () => void; accessibilityLabel?: string }
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-1 pt-1">
      <AppText role="heading" variant="section" className="max-w-full">
        {title}
      </AppText>
      {action && (
        <Pressable
          role="button"
          aria-label={action.accessibilityLabel}
          onPress={() => action.onPress()}
          className="-my-3 min-h-12 min-w-12 max-w-full items-end justify-center py-3 active:opacity-60"
        >
          <AppText variant="label" color="link">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  )
}

export function Section({ children, ...header }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View className="gap-2.5">
      <SectionHeader {...header} />
      {children}
    </View>
  )
}

import { clsx } from 'clsx'
import type { PropsWithChildren, ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { ColorName } from '../theme/tokens'
import { AppText } from './AppText'
import { Icon } from './Icon'

interface ListRowProps extends PropsWithChildren {
  title: string
  titleColor?: ColorName
  subtitle?: string
  subtitleLineCount?: number
  /** An `Avatar`, an `IconTile` or a `DateTile`. */
  leading?: ReactNode
  /** Something to read, such as a `Badge`. It is part of the pressable area. */
  trailing?: ReactNode
  /** A control of its own, such as an `IconButton`. It is outside the pressable area. */
  action?: ReactNode
  onPress?: () => void
  /** Defaults to true for a pressable row without `action`. */
  hasChevron?: boolean
  isDisabled?: boolean
}

/** `children` show under the subtitle. */
export function ListRow({ title, subtitle, action, onPress, children, ...props }: ListRowProps) {
  const hasChevron = props.hasChevron ?? Boolean(onPress && !action)
  const classes = clsx(
    'min-h-16 flex-1 flex-row items-center gap-3 py-3 pl-4',
    action ? 'pr-2' : 'pr-4',
  )
  const content = (
    <>
      {props.leading}
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle" color={props.titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={props.subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {props.trailing ? <View className="max-w-[40%]">{props.trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
    </>
  )
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          disabled={props.isDisabled}
          onPress={() => onPress()}
          className={clsx(classes, 'active:opacity-60', props.isDisabled && 'opacity-50')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={classes}>{content}</View>
      )}
      {action ? <View className="pr-3">{action}</View> : null}
    </View>
  )
}

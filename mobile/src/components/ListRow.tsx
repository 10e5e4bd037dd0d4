import { clsx } from 'clsx'
import type { PropsWithChildren, ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { useIsNarrow } from '../theme/fontScale'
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

/** `children` show under the subtitle. With large text, the text moves under `leading`. */
export function ListRow({ title, subtitle, action, onPress, children, ...props }: ListRowProps) {
  const isStacked = useIsNarrow() && Boolean(props.leading)
  const hasChevron = props.hasChevron ?? Boolean(onPress && !action)
  const chevron = hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />
  const text = (
    <View className={clsx('gap-0.5', !isStacked && 'flex-1')}>
      <AppText
        variant="rowTitle"
        color={props.titleColor}
        className={clsx(isStacked && 'tracking-[-0.5px]')}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="secondary" numberOfLines={props.subtitleLineCount}>
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </View>
  )
  const content = isStacked ? (
    <>
      {text}
      <View className="flex-row items-center gap-3">
        {props.leading}
        <View className={clsx('flex-1', action ? 'items-start' : 'items-end')}>
          {props.trailing}
        </View>
        {chevron}
      </View>
    </>
  ) : (
    <>
      {props.leading}
      {text}
      {props.trailing ? <View className="max-w-[40%]">{props.trailing}</View> : null}
      {chevron}
    </>
  )
  const classes = clsx(
    'min-h-16 flex-1 py-3 pl-4',
    // The column is reversed so that a screen reader still starts with the title.
    isStacked ? 'flex-col-reverse gap-2' : 'flex-row items-center gap-3',
    action && !isStacked ? 'pr-2' : 'pr-4',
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
      {action ? (
        <View className={clsx('pr-3', isStacked && 'absolute right-0 top-2')}>{action}</View>
      ) : null}
    </View>
  )
}

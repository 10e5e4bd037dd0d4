import { clsx } from 'clsx'
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react'
import { Pressable, View } from 'react-native'

import { useTheme } from '../theme/useTheme'

interface CardProps extends PropsWithChildren {
  onPress?: () => void
  /** Removes the padding, for a card that holds `ListRow`s. */
  isFlush?: boolean
  className?: string
}

export function Card({ onPress, isFlush, className, children }: CardProps) {
  const { colors } = useTheme()
  const classes = clsx('rounded-card border border-card-edge bg-card', !isFlush && 'p-4', className)
  const style = { boxShadow: `0 6px 16px ${colors.shadow}` }
  if (!onPress) {
    return (
      <View className={classes} style={style}>
        {children}
      </View>
    )
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(classes, 'active:opacity-70')}
      style={style}
    >
      {children}
    </Pressable>
  )
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

export function Divider() {
  return <View className="mx-4 h-px bg-divider" />
}

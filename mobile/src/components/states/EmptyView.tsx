import { clsx } from 'clsx'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsNarrow } from '../../theme/fontScale'
import type { Tone } from '../../theme/tokens'
import { useTheme } from '../../theme/useTheme'
import { AppText } from '../AppText'
import { Button, type ButtonProps } from '../Button'
import { Card } from '../Card'
import { Icon, type IconName } from '../Icon'

interface EmptyViewProps extends PropsWithChildren {
  icon: IconName
  tone?: Tone
  title: string
  message: string
  /** Pass false for a role that cannot create. */
  action?: ButtonProps | false
}

export function EmptyView({
  icon,
  tone = 'info',
  title,
  message,
  action,
  children,
}: EmptyViewProps) {
  const { colors } = useTheme()
  const isNarrow = useIsNarrow()
  return (
    <Card isFlush className={clsx('gap-2', isNarrow ? 'p-4' : 'mt-6 px-6 pb-6 pt-8')}>
      <View
        className="mb-2 h-[88px] w-[88px] items-center justify-center self-center rounded-full"
        style={{ backgroundColor: colors[`${tone}-fill`] }}
      >
        <Icon name={icon} size={42} color={tone} />
      </View>
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="pb-2 text-center">
        {message}
      </AppText>
      {action && <Button {...action} />}
      {children}
    </Card>
  )
}

export function NoResultsView({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation()
  return (
    <EmptyView
      icon="search"
      tone="neutral"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
      action={{ label: t('states.clearFilters'), variant: 'tinted', onPress: onClear }}
    />
  )
}

/** An empty section of a screen that has other content. */
export function EmptyCard({ message }: { message: string }) {
  return (
    <Card>
      <AppText color="secondary">{message}</AppText>
    </Card>
  )
}

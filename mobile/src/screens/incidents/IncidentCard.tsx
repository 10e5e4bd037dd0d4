import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { IncidentCategory } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge, type BadgeProps } from '../../components/Badge'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { useIsNarrow } from '../../theme/fontScale'
import { getCategoryLook, getSeverityBadge } from './labels'

interface IncidentCardProps {
  title: string
  details: string
  excerpt?: string
  category: IncidentCategory | null
  severity: number | null
  status: BadgeProps
  /** Starts the last line, such as the author. */
  byline?: ReactNode
  onPress: () => void
}

/** The row of a report or a draft. */
export function IncidentCard({ title, details, excerpt, severity, ...props }: IncidentCardProps) {
  const isNarrow = useIsNarrow()
  return (
    <Card onPress={props.onPress} className="gap-2.5">
      <View className={isNarrow ? 'gap-2' : 'flex-row items-center gap-3'}>
        <IconTile {...getCategoryLook(props.category)} />
        <View className="shrink gap-0.5">
          <AppText variant="rowTitle" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="secondary">{details}</AppText>
        </View>
      </View>
      {excerpt ? (
        <AppText variant="secondary" color="default" numberOfLines={2}>
          {excerpt}
        </AppText>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-1.5">
        {props.byline}
        {severity ? <Badge {...getSeverityBadge(severity)} /> : null}
        <Badge {...props.status} />
      </View>
    </Card>
  )
}

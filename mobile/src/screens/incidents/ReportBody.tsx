import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { IncidentShiftRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge, type BadgeProps, BadgeRow } from '../../components/Badge'
import { Card, Divider } from '../../components/Card'
import { Fact } from '../../components/Fact'
import { IconTile } from '../../components/IconTile'
import type { DraftFields } from '../../services/incidents/draft'
import { useIsNarrow } from '../../theme/fontScale'
import { formatWallTime } from '../../utils/wallTime'
import { describeShift, getCategoryLook, getSeverityBadge } from './labels'

/** A snapshot, or a draft that is about to become one. */
interface ReportContent extends Omit<DraftFields, 'title' | 'campusId' | 'shiftId'> {
  displayTitle: string
  campusName: string
  shift: IncidentShiftRead | null
}

interface ReportBodyProps extends PropsWithChildren {
  content: ReportContent
  status?: BadgeProps
}

/** A report's fields, the same before and after it is filed. `children` end the first card. */
export function ReportBody({ content, status, children }: ReportBodyProps) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const { category, severity, occurredAt, shift } = content
  const time = occurredAt && formatWallTime(occurredAt, 'EEE, MMM d, yyyy · h:mm a')
  const facts = [
    { label: t('incidents.fields.occurredAt'), value: time },
    { label: t('common.campus'), value: content.campusName },
    { label: t('incidents.fields.location'), value: content.location.trim() },
    { label: t('incidents.fields.shift'), value: shift && describeShift(shift) },
    { label: t('incidents.fields.peopleInvolved'), value: content.peopleInvolved.trim() },
  ]

  return (
    <>
      <Card isFlush>
        <View className="gap-2 p-4">
          <View className={isNarrow ? 'gap-2' : 'flex-row items-center gap-3'}>
            <IconTile {...getCategoryLook(category)} />
            <AppText role="heading" variant="title" selectable className="shrink">
              {content.displayTitle}
            </AppText>
          </View>
          <BadgeRow>
            {category && <Badge label={t(`incidents.categories.${category}`)} />}
            {severity ? <Badge {...getSeverityBadge(severity)} /> : null}
            {status && <Badge {...status} />}
          </BadgeRow>
        </View>
        {children ? <Divider /> : null}
        {children}
      </Card>
      <Card className="gap-3.5">
        <Fact label={t('incidents.fields.narrative')} value={content.narrative.trim()} />
        {facts.map(({ label, value }) =>
          value ? <Fact key={label} label={label} value={value} /> : null,
        )}
      </Card>
    </>
  )
}

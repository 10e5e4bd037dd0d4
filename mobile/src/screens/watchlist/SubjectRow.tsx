import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { SubjectSummaryRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { BadgeRow } from '../../components/Badge'
import { Card } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { RemoteImage } from '../../components/RemoteImage'
import { formatDate } from '../../utils/wallTime'
import { RiskBadge } from './RiskBadge'

interface SubjectRowProps {
  subject: SubjectSummaryRead
  onPress: () => void
  onPhotoError: () => void
  isDisabled?: boolean
}

export function SubjectRow({ subject, onPhotoError, ...row }: SubjectRowProps) {
  const { t } = useTranslation()
  return (
    <Card isFlush>
      <ListRow
        {...row}
        title={subject.alias}
        leading={
          <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-input bg-neutral-fill">
            <Icon name="person" size={30} color="outline" />
            {subject.photoUrl && (
              <RemoteImage
                path={subject.photoUrl}
                cachePolicy="none"
                onError={onPhotoError}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        }
      >
        <BadgeRow>
          <RiskBadge riskLevel={subject.riskLevel} />
          <AppText variant="caption">
            {t('watchlist.updated', { date: formatDate(subject.updatedAt) })}
          </AppText>
        </BadgeRow>
      </ListRow>
    </Card>
  )
}

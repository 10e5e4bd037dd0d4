import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ResourceRead } from '../../api/generated/types.gen'
import { Badge, BadgeRow } from '../../components/Badge'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { joinDetails } from '../../utils/text'
import { KIND_TILES } from './resourceKinds'

interface ResourceRowProps {
  resource: ResourceRead
  showsFolder?: boolean
}

export function ResourceRow({ resource, showsFolder }: ResourceRowProps) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { kind, isPinned, training } = resource
  const tile = KIND_TILES[kind]
  return (
    <Card isFlush>
      <ListRow
        title={resource.title}
        subtitle={joinDetails(
          t(`resources.kinds.${kind}.name`),
          showsFolder ? resource.folder : isPinned && t('resources.pinned'),
        )}
        leading={<IconTile icon={tile.icon} tone={isPinned ? 'danger' : tile.tone} />}
        onPress={() => navigate('Resource', { resourceId: resource.id })}
      >
        {training.state !== 'untrained' && (
          <BadgeRow>
            {training.state === 'trained' ? (
              <Badge label={t('resources.trained')} tone="success" icon="checkmark" />
            ) : (
              <Badge label={t('resources.reviewAgain')} tone="warning" icon="refresh" />
            )}
          </BadgeRow>
        )}
      </ListRow>
    </Card>
  )
}

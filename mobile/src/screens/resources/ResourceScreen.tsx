import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ResourceRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Fact } from '../../components/Fact'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { ScreenFrame } from '../../components/layouts/ScreenFrame'
import { useResource } from '../../hooks/resources'
import type { ScreenProps } from '../../navigation/types'
import { joinDetails } from '../../utils/text'
import { formatDate } from '../../utils/wallTime'
import { openWebLink } from '../../utils/webLinks'
import { PdfContent } from './PdfContent'
import { ResourceMenu } from './ResourceMenu'
import { SopText } from './SopText'
import { TrainingBar } from './TrainingBar'
import { VideoContent } from './VideoContent'

export function ResourceScreen({ route }: ScreenProps<'Resource'>) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('menu.resources')} query={useResource(route.params.resourceId)}>
      {(resource) => <ResourceView resource={resource} />}
    </QueryGate>
  )
}

function ResourceView({ resource }: { resource: ResourceRead }) {
  const { t } = useTranslation()
  const { body, file, url } = resource
  const frame = {
    title: resource.title,
    actions: resource.canEdit && <ResourceMenu resource={resource} />,
    footer: <TrainingBar resource={resource} />,
  }

  if (resource.kind === 'pdf' && file) {
    return (
      <ScreenFrame {...frame}>
        <PdfContent key={file.mediaId} file={file} />
      </ScreenFrame>
    )
  }
  return (
    <ScrollScaffold {...frame}>
      {resource.isPinned && (
        <View className="items-start">
          <Badge label={t('resources.protocol')} tone="danger" icon="pin" />
        </View>
      )}
      {body !== null && (
        <Card>
          <SopText markdown={body} />
        </Card>
      )}
      {file && <VideoContent key={file.mediaId} file={file} />}
      {url !== null && (
        <Card className="gap-4">
          <Fact label={t('resources.url')} value={url} />
          <Button
            label={t('resources.openLink')}
            variant="tinted"
            icon="open-outline"
            onPress={() => openWebLink(url)}
          />
        </Card>
      )}
      <AppText variant="secondary" color="neutral" className="px-1">
        {joinDetails(
          resource.folder,
          t('resources.version', { version: resource.version }),
          t('resources.updated', {
            date: formatDate(resource.updatedAt),
            name: resource.updatedBy.name,
          }),
        )}
      </AppText>
    </ScrollScaffold>
  )
}

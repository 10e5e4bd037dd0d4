import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ResourceRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Icon } from '../../components/Icon'
import { useAcknowledgeResource, useWithdrawAcknowledgement } from '../../hooks/resources'
import { formatDate } from '../../utils/wallTime'

export function TrainingBar({ resource }: { resource: ResourceRead }) {
  const { t } = useTranslation()
  const acknowledge = useAcknowledgeResource()
  const withdraw = useWithdrawAcknowledgement()
  const { state, trainedAt } = resource.training
  const path = { resource_id: resource.id }

  if (state === 'trained' && trainedAt) {
    return (
      <View className="flex-row items-center gap-2">
        <Icon name="checkmark-circle" size={26} color="success" />
        <AppText variant="rowTitle" color="success" className="flex-1">
          {t('resources.trainedOn', { date: formatDate(trainedAt) })}
        </AppText>
        <Button
          isCompact
          variant="link"
          label={t('resources.undo')}
          isBusy={withdraw.isPending}
          requiresConnection
          onPress={() => withdraw.perform({ path })}
        />
      </View>
    )
  }
  const isOutdated = state === 'outdated'
  return (
    <>
      <AppText
        variant={isOutdated ? 'label' : 'secondary'}
        color={isOutdated ? 'warning' : 'secondary'}
        className="text-center"
      >
        {t(isOutdated ? 'resources.outdated' : 'resources.markTrainedHint')}
      </AppText>
      <Button
        label={t('resources.markTrained')}
        icon="checkmark-circle"
        isBusy={acknowledge.isPending}
        requiresConnection
        onPress={() => acknowledge.perform({ path, body: { version: resource.version } })}
      />
    </>
  )
}

import { useIsFocused } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ResourceFileRead } from '../../api/generated/types.gen'
import { buildRemoteSource } from '../../api/httpClient'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { useDeviceServices } from '../../device/DeviceServices'
import { useIsOnline } from '../../stores/connectivityStore'

export function VideoContent({ file }: { file: ResourceFileRead }) {
  const { t } = useTranslation()
  const { VideoPlayer } = useDeviceServices()
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const source = useMemo(() => buildRemoteSource(file.url), [file.url])
  const [hasFailed, setHasFailed] = useState(false)
  const reportFailure = useCallback(() => setHasFailed(true), [])

  if (hasFailed) {
    return (
      <Notice
        tone={isOnline ? 'danger' : 'warning'}
        message={t(isOnline ? 'resources.videoFailed' : 'resources.videoOffline')}
      >
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          requiresConnection
          onPress={() => setHasFailed(false)}
        />
      </Notice>
    )
  }
  return (
    <View className="overflow-hidden rounded-card bg-black">
      <VideoPlayer source={source} isInFront={isFocused} onError={reportFailure} />
    </View>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ResourceFileRead } from '../../api/generated/types.gen'
import { KeyboardScrollView } from '../../components/layouts/KeyboardScrollView'
import { EmptyView } from '../../components/states/EmptyView'
import { QueryView } from '../../components/states/QueryView'
import { useDeviceServices } from '../../device/DeviceServices'
import { usePdf } from '../../hooks/resources'
import { GUTTER } from '../../theme/tokens'
import { openWebLink } from '../../utils/webLinks'

/** Fills the screen, because the viewer scrolls and zooms by itself. */
export function PdfContent({ file }: { file: ResourceFileRead }) {
  const { t } = useTranslation()
  const { PdfViewer, fileStore } = useDeviceServices()
  const query = usePdf(file)
  const [hasFailed, setHasFailed] = useState(false)

  async function downloadAgain(uri: string): Promise<void> {
    fileStore.deleteFile(uri)
    await query.refetch()
    setHasFailed(false)
  }

  if (query.data && !hasFailed) {
    return (
      <PdfViewer uri={query.data} onError={() => setHasFailed(true)} onPressLink={openWebLink} />
    )
  }
  return (
    <KeyboardScrollView contentContainerStyle={{ padding: GUTTER }}>
      <QueryView query={query} skeletonShape="detail">
        {(uri) => (
          <EmptyView
            icon="alert-circle-outline"
            tone="danger"
            title={t('states.errorTitle')}
            message={t('resources.pdfFailed')}
            action={{
              label: t('common.retry'),
              isBusy: query.isFetching,
              requiresConnection: true,
              onPress: () => downloadAgain(uri),
            }}
          />
        )}
      </QueryView>
    </KeyboardScrollView>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'

import { recoverDraftPhotos, takeInterruptedDraftId } from '../../services/incidents/draftPhotos'
import { showErrorToast } from '../../utils/toasts'
import { useAppServices } from '../useAppServices'
import { useDraftMirror } from './drafts'
import { useFormDefaults } from './formDefaults'

/**
 * Keeps drafts and the form's defaults ready for offline use. If Android killed the app behind the
 * camera, it reopens the draft and adds the photo.
 */
export function useDraftRecovery(): void {
  const services = useAppServices()
  const navigation = useNavigation()
  useDraftMirror()
  useFormDefaults()

  useEffect(() => {
    async function recoverDraft(): Promise<void> {
      try {
        const draftId = await takeInterruptedDraftId(services)
        if (draftId) {
          navigation.navigate('IncidentForm', { draftId })
          await recoverDraftPhotos(services, draftId)
        }
      } finally {
        // Last, because the recovered photo is among them. Any other picker's photo is dropped.
        services.device.fileStore.deleteTemporaryFiles()
      }
    }
    recoverDraft().catch(showErrorToast)
  }, [navigation, services])
}

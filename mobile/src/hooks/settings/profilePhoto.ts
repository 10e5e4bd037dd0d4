import { removeProfilePhotoMutation } from '../../api/generated/@tanstack/react-query.gen'
import type { PersonRead } from '../../api/generated/types.gen'
import { applyMembershipChange } from '../../services/profile/membership'
import {
  discardQueuedProfilePhoto,
  getQueuedPhotoUri,
  profilePhotoOperation,
  queueProfilePhoto,
} from '../../services/profile/profilePhoto'
import { useOutboxEntries } from '../outbox'
import { useApiMutation } from '../useApiMutation'
import { useAppServices } from '../useAppServices'

export function useProfilePhotoUpload() {
  const services = useAppServices()
  const entry = useOutboxEntries(profilePhotoOperation).at(0)
  return {
    entry,
    queuedUri: entry && getQueuedPhotoUri(services.device.fileStore, entry.payload.mediaId),
    queuePhoto: (uri: string) => queueProfilePhoto(services, uri),
    retryUpload: () => entry && services.outbox.retry(entry.id),
    discardUpload: () => discardQueuedProfilePhoto(services),
  }
}

export function useRemoveProfilePhoto() {
  const { session } = useAppServices()
  return useApiMutation(
    {
      ...removeProfilePhotoMutation(),
      onSuccess: (person: PersonRead) => applyMembershipChange(session, person),
    },
    ['members'],
  )
}

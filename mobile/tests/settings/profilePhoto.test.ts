import { waitFor } from '@testing-library/react-native'

import type { AppServices } from '../../src/services/appServices'
import {
  discardQueuedProfilePhoto,
  profilePhotoOperation,
  queueProfilePhoto,
} from '../../src/services/profile/profilePhoto'
import { useSessionStore } from '../../src/stores/sessionStore'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'

const PERSON = { id: 'membership-of-user-1', name: 'Maria Bell', photoUrl: '/media/photo-1' }

let services: AppServices

function listEntries() {
  return services.outbox.listEntries(profilePhotoOperation)
}

function listFileNames(): string[] {
  return services.device.fileStore.listFileNames('outbox')
}

async function queueRefusedPhoto(): Promise<void> {
  fakeServer.onPost(matchPath('/media')).replyOnce(403, { code: 'profile_photos_disabled' })
  await queueProfilePhoto(services, 'file:///picked.jpg')
  await waitFor(() => expect(listEntries()[0].status).toBe('failed'))
}

function acceptUploads(): void {
  fakeServer.onPost(matchPath('/media')).reply(201, {})
  fakeServer.onPut(matchPath('/me/photo')).reply(200, PERSON)
}

beforeEach(async () => {
  services = await signIn(await launchServices())
  services.device.fileStore.createFormPart = async () => new Blob(['photo'])
})

test('a sent photo becomes the member’s photo and leaves no file', async () => {
  acceptUploads()

  await queueProfilePhoto(services, 'file:///picked.jpg')

  await waitFor(() => expect(listEntries()).toEqual([]))
  expect(useSessionStore.getState().account?.membership?.photoUrl).toBe(PERSON.photoUrl)
  expect(listFileNames()).toEqual([])
})

test('a refused photo is sent by a retry', async () => {
  await queueRefusedPhoto()
  acceptUploads()

  await services.outbox.retry(listEntries()[0].id)

  await waitFor(() => expect(fakeServer.history.put).toHaveLength(1))
})

test('a newer photo replaces the queued one and its file', async () => {
  await queueRefusedPhoto()

  await queueRefusedPhoto()

  expect(listEntries()).toHaveLength(1)
  expect(listFileNames()).toEqual([expect.stringContaining(listEntries()[0].id)])
})

test('discarding a photo deletes its file', async () => {
  await queueRefusedPhoto()

  await discardQueuedProfilePhoto(services)

  expect([...listEntries(), ...listFileNames()]).toEqual([])
})

import { nativeFileStore } from '../../src/device/fileStore'
import { uploadFile } from '../../src/services/uploads'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices } from '../support/services'

const UPLOAD = { mediaId: 'media-1', purpose: 'profile', uri: 'file:///outbox/1.jpg' } as const

beforeEach(async () => {
  await launchServices()
  fakeServer.onPost(matchPath('/media')).reply(201, { id: UPLOAD.mediaId })
})

test('the file is appended as a native part, not as JSON', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append')

  await uploadFile(nativeFileStore, UPLOAD)

  expect(appendPart.mock.calls).toEqual([
    ['file', { uri: UPLOAD.uri, name: 'upload', type: 'application/octet-stream' }],
  ])
})

test('an upload whose signal is already aborted sends nothing', async () => {
  const controller = new AbortController()
  controller.abort()

  await expect(
    uploadFile(nativeFileStore, { ...UPLOAD, signal: controller.signal }),
  ).rejects.toThrow()

  expect(fakeServer.history.post).toEqual([])
})

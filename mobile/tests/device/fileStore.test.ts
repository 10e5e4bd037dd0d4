import { Directory, File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { shareAsync } from 'expo-sharing'

import { nativeFileStore as fileStore } from '../../src/device/fileStore'

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const SOURCE = { uri: 'https://api.example.org/media/1', headers: { Authorization: 'Bearer t' } }

function createCachedFile(directoryName: string, text = 'photo'): string {
  new Directory(Paths.cache, directoryName).create({ idempotent: true })
  const file = new File(Paths.cache, directoryName, 'picked.jpg')
  file.write(text)
  return file.uri
}

function mockDownload(text: string, error?: Error) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    const file = destination as File
    file.write(text)
    return error ? Promise.reject(error) : file
  })
}

beforeEach(async () => {
  fileStore.deleteTemporaryFiles()
  await Promise.all([fileStore.clearArea('downloads'), fileStore.clearArea('outbox')])
  jest.clearAllMocks()
})

test('a kept file outlasts the deletion of temporary files', async () => {
  await fileStore.keepFile(createCachedFile('ImageManipulator'), 'photo-1.jpg')

  fileStore.deleteTemporaryFiles()

  expect(await new File(fileStore.getFileUri('outbox', 'photo-1.jpg')).text()).toBe('photo')
})

test.each(['ImagePicker', 'ImageManipulator', 'DocumentPicker'])(
  'the copies in %s are temporary files',
  (directoryName) => {
    const uri = createCachedFile(directoryName)

    fileStore.deleteTemporaryFiles()

    expect(new File(uri).exists).toBe(false)
  },
)

test('deleting a missing file does not throw', () => {
  expect(() => fileStore.deleteFile(fileStore.getFileUri('outbox', 'missing.jpg'))).not.toThrow()
})

test('a download sends the headers of its source', async () => {
  const download = mockDownload('PDF')

  await fileStore.downloadFile(SOURCE, 'plan.pdf')

  expect(download.mock.calls[0][2]?.headers).toEqual(SOURCE.headers)
})

test('a download replaces the stored file', async () => {
  await fileStore.writeText('plan.pdf', 'first')
  mockDownload('second')

  await fileStore.downloadFile(SOURCE, 'plan.pdf')

  expect(await fileStore.readText('plan.pdf')).toBe('second')
})

test('an interrupted download stores no partial file', async () => {
  mockDownload('partial', new Error('Connection reset'))

  await expect(fileStore.downloadFile(SOURCE, 'plan.pdf')).rejects.toMatchObject({
    code: 'unreachable',
  })

  expect(fileStore.listFileNames('downloads')).toEqual([])
})

test('a shared file has the given name and type', async () => {
  mockDownload('a,b')

  await fileStore.shareFile(SOURCE, 'members.csv', 'text/csv')

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/members\.csv$/), {
    mimeType: 'text/csv',
  })
})

test('a missing file reads as null', async () => {
  expect(await fileStore.readText('library')).toBeNull()
})

test('a write replaces the file and leaves no partial one', async () => {
  await fileStore.writeText('library', 'first')

  await fileStore.writeText('library', 'second')

  expect(await fileStore.readText('library')).toBe('second')
  expect(fileStore.listFileNames('downloads')).toEqual(['library'])
})

test('a photo reads as a data URL', async () => {
  const dataUrl = await fileStore.readDataUrl(createCachedFile('ImageManipulator', 'JPEG'))

  expect(dataUrl).toBe('data:image/jpeg;base64,SlBFRw==')
})

test('clearing the downloads keeps the outbox', async () => {
  await fileStore.keepFile(createCachedFile('ImageManipulator'), 'photo-1.jpg')

  await fileStore.clearArea('downloads')

  expect(fileStore.listFileNames('outbox')).toEqual(['photo-1.jpg'])
})

test('clearing the downloads clears the image cache', async () => {
  await fileStore.clearArea('downloads')

  expect(Image.clearDiskCache).toHaveBeenCalled()
})

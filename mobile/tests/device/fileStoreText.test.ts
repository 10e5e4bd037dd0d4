import { nativeFileStore } from '../../src/device/fileStore'

beforeEach(() => nativeFileStore.clearArea('downloads'))

jest.mock('expo-image', () => ({ Image: { clearDiskCache() {}, clearMemoryCache() {} } }))

test('a missing file reads as null', async () => {
  expect(await nativeFileStore.readText('library')).toBeNull()
})

test('a write replaces the file and leaves no partial one', async () => {
  await nativeFileStore.writeText('library', 'first')

  await nativeFileStore.writeText('library', 'second')

  expect(await nativeFileStore.readText('library')).toBe('second')
  expect(nativeFileStore.listFileNames('downloads')).toEqual(['library'])
})

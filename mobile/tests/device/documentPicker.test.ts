import { getDocumentAsync } from 'expo-document-picker'

import { expoDocumentPicker } from '../../src/device/documentPicker'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

test('a picked document has its URI, name and size', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/a.csv', name: 'Team.csv', size: 120, lastModified: 0 }],
  })

  const document = await expoDocumentPicker.pickDocument(['text/*'])

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['text/*'] })
  expect(document).toEqual({ uri: 'file:///cache/a.csv', name: 'Team.csv', byteCount: 120 })
})

test('cancelling resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await expoDocumentPicker.pickDocument(['text/*'])).toBeNull()
})

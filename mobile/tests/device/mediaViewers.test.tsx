import { render } from '@testing-library/react-native'
import { useVideoPlayer } from 'expo-video'
import Pdf from 'react-native-pdf'

import { NativePdfViewer } from '../../src/device/PdfViewer'
import { NativeVideoPlayer } from '../../src/device/VideoPlayer'

const mockPlayer = { pause: jest.fn(), addListener: jest.fn((..._: any[]) => ({ remove() {} })) }

jest.mock('expo-video', () => ({
  useVideoPlayer: jest.fn(() => mockPlayer),
  VideoView: () => null,
}))
jest.mock('react-native-pdf', () => jest.fn(() => null))

const SOURCE = { uri: 'https://api.example.org/media/1', headers: { Authorization: 'Bearer t' } }

beforeEach(() => jest.clearAllMocks())

test('the video is requested with the session token', () => {
  render(<NativeVideoPlayer source={SOURCE} isInFront onError={jest.fn()} />)

  expect(useVideoPlayer).toHaveBeenCalledWith(SOURCE)
})

test('the video pauses when another screen covers it', () => {
  const view = render(<NativeVideoPlayer source={SOURCE} isInFront onError={jest.fn()} />)

  view.rerender(<NativeVideoPlayer source={SOURCE} isInFront={false} onError={jest.fn()} />)

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1)
})

test('only the error status of the player is reported', () => {
  const onError = jest.fn()
  render(<NativeVideoPlayer source={SOURCE} isInFront onError={onError} />)
  const [eventName, listener] = mockPlayer.addListener.mock.calls[0]

  listener({ status: 'loading' })
  listener({ status: 'error' })

  expect(eventName).toBe('statusChange')
  expect(onError).toHaveBeenCalledTimes(1)
})

test('the PDF viewer opens the local file and hands its links to the app', () => {
  const onPressLink = jest.fn()

  render(<NativePdfViewer uri="file:///plan.pdf" onError={jest.fn()} onPressLink={onPressLink} />)

  expect(jest.mocked(Pdf).mock.calls[0][0]).toMatchObject({
    source: { uri: 'file:///plan.pdf' },
    trustAllCerts: false,
    onPressLink,
  })
})

import { useNavigation } from '@react-navigation/native'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { useDraftRecovery } from '../../src/hooks/incidents/useDraftRecovery'
import { IncidentFormScreen } from '../../src/screens/incidents/IncidentFormScreen'
import type { AppServices } from '../../src/services/appServices'
import { pickDraftPhotos } from '../../src/services/incidents/draftPhotos'
import { fakeServer } from '../support/fakeServer'
import { renderScreen } from '../support/renderScreen'
import { launchServices, signIn } from '../support/services'
import { createDraft, listStoredDrafts } from './support'

jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native')
  return { ...actual, useNavigation: jest.fn(actual.useNavigation) }
})

const SENTENCE = 'A child was left alone in room 4.'

let state: Record<string, string>
let services: AppServices

async function restartApp(): Promise<void> {
  services.outbox.unload()
  services = await launchServices(state)
}

beforeEach(async () => {
  state = {}
  services = await signIn(await launchServices(state))
  fakeServer.onAny().networkError()
})

describe('the form, offline', () => {
  // The autosave delay would otherwise end between two awaits, outside `act`.
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test('a sentence typed without leaving the field survives a restart', async () => {
    renderScreen(services, IncidentFormScreen)
    const field = await screen.findByLabelText('What happened')

    for (let length = 1; length <= SENTENCE.length; length++) {
      fireEvent.changeText(field, SENTENCE.slice(0, length))
    }
    screen.unmount()
    await listStoredDrafts(services)
    await restartApp()

    expect(await listStoredDrafts(services)).toMatchObject([{ fields: { narrative: SENTENCE } }])
  })

  test('opening it stores no empty draft', async () => {
    renderScreen(services, IncidentFormScreen)

    await screen.findByText('Saves as you type')

    expect(await act(() => listStoredDrafts(services))).toEqual([])
  })

  test('given content is stored at once', async () => {
    renderScreen(services, IncidentFormScreen, { content: { narrative: SENTENCE } })

    await screen.findByText('Saved on this phone')

    expect(screen.getByLabelText('What happened')).toHaveDisplayValue(SENTENCE)
  })

  test('an incomplete report names what is missing', async () => {
    renderScreen(services, IncidentFormScreen, { content: { narrative: 'Too short' } })

    fireEvent.press(await screen.findByRole('button', { name: 'Review report' }))

    expect(await screen.findByText('Use at least 20 characters.')).toBeOnTheScreen()
    // Category and severity are chips, and the campus is a select field.
    expect(screen.getAllByText('Choose one.')).toHaveLength(2)
    expect(screen.getByText('This is needed.')).toBeOnTheScreen()
  })

  test('a failure of the phone’s storage is shown, and the text stays', async () => {
    renderScreen(services, IncidentFormScreen)
    const field = await screen.findByLabelText('What happened')
    jest.spyOn(services.storage.durable, 'write').mockRejectedValue(new Error('Disk full'))
    jest.spyOn(services.device.crashReporter, 'reportError').mockImplementation(() => {})

    await act(async () => fireEvent.changeText(field, SENTENCE))

    expect(await screen.findByText(/couldn’t save your last change/)).toBeOnTheScreen()
    expect(field).toHaveDisplayValue(SENTENCE)
  })
})

describe('after Android killed the app behind the camera', () => {
  const navigation = { navigate: jest.fn() }

  function RecoveryHost() {
    useDraftRecovery()
    return null
  }

  async function launchWithRecoveredPhoto(): Promise<void> {
    await restartApp()
    const { fileStore, photoPicker } = services.device
    photoPicker.recoverPhotos = async () => [{ uri: 'camera.jpg', width: 4, height: 3 }]
    const deleteTemporaryFiles = jest.spyOn(fileStore, 'deleteTemporaryFiles')
    jest.mocked(useNavigation).mockReturnValue(navigation)
    renderScreen(services, RecoveryHost)
    await waitFor(() => expect(deleteTemporaryFiles).toHaveBeenCalled())
  }

  test('the draft reopens with its text and the photo', async () => {
    const { id: draftId } = await createDraft(services, SENTENCE)
    services.device.photoPicker.pickPhotos = () => new Promise(() => {})
    void pickDraftPhotos(services, draftId, 'camera', 10)
    await listStoredDrafts(services)

    await launchWithRecoveredPhoto()

    expect(navigation.navigate).toHaveBeenCalledWith('IncidentForm', { draftId })
    expect(await listStoredDrafts(services)).toMatchObject([
      { fields: { narrative: SENTENCE }, photos: [{ isLocal: true }] },
    ])
  })

  test('a photo taken for another screen is not added to a draft', async () => {
    const { id: draftId } = await createDraft(services, SENTENCE)
    await pickDraftPhotos(services, draftId, 'camera', 10)

    await launchWithRecoveredPhoto()

    expect(await listStoredDrafts(services)).toMatchObject([{ photos: [] }])
  })
})

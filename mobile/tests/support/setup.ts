import AsyncStorage from '@react-native-async-storage/async-storage'
import { notifyManager, onlineManager } from '@tanstack/react-query'
import { act, configure } from '@testing-library/react-native'

import '../../src/i18n'
import { useConfirmationStore } from '../../src/stores/confirmationStore'
import { useConnectivityStore } from '../../src/stores/connectivityStore'
import { useSessionStore } from '../../src/stores/sessionStore'
import { fakeServer } from './fakeServer'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
)
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}))
// Otherwise each icon loads its font and updates outside `act`.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}))
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}))

configure({ asyncUtilTimeout: 20_000 })
// TanStack Query notifies components from a timer, which is outside the test's `act`.
notifyManager.setNotifyFunction((notify) => act(notify))

beforeEach(async () => {
  fakeServer.reset()
  onlineManager.setOnline(true)
  useConfirmationStore.setState({ request: null })
  useConnectivityStore.setState(useConnectivityStore.getInitialState())
  useSessionStore.setState(useSessionStore.getInitialState())
  await AsyncStorage.clear()
})

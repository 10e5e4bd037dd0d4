import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, render } from '@testing-library/react-native'

import type {
  AccountRead,
  EmergencyRead,
  EmergencyRecipientRead,
} from '../../src/api/generated/types.gen'
import { AppProviders } from '../../src/AppProviders'
import { useEmergencyListener } from '../../src/hooks/emergencies/useEmergencyListener'
import { MembershipContext } from '../../src/hooks/useMembership'
import type { EmergencyRoutes } from '../../src/screens/emergencies/routes'
import { ActiveEmergencyList } from '../../src/screens/emergencies/ActiveEmergencyList'
import { EmergencyScreen } from '../../src/screens/emergencies/EmergencyScreen'
import { GetHelpButton } from '../../src/screens/emergencies/GetHelpButton'
import { RaiseEmergencyScreen } from '../../src/screens/emergencies/RaiseEmergencyScreen'
import type { AppServices } from '../../src/services/appServices'
import { buildAccount } from '../support/accounts'
import { fakeServer, matchPath } from '../support/fakeServer'
import { launchServices, signIn } from '../support/services'

export const MARIA = { id: 'membership-of-user-1', name: 'Maria Bell', photoUrl: null }
export const JON = { id: 'membership-of-jon', name: 'Jon Tate', photoUrl: null }
export const CAMPUS = { id: 'campus-1', name: 'Main Campus', address: '', isArchived: false }

const Stack = createNativeStackNavigator<EmergencyRoutes & { Start: undefined }>()

export function buildRecipient(
  overrides: Partial<EmergencyRecipientRead> = {},
): EmergencyRecipientRead {
  return {
    person: MARIA,
    roleName: null,
    accoladeNames: [],
    seenAt: null,
    response: null,
    ...overrides,
  }
}

/** Raised by Jon just now, as Maria receives it. */
export function buildEmergency(overrides: Partial<EmergencyRead> = {}): EmergencyRead {
  return {
    id: 'emergency-1',
    revision: 1,
    type: 'medical',
    status: 'active',
    isDrill: false,
    location: 'Lobby steps',
    campusId: CAMPUS.id,
    campusName: CAMPUS.name,
    campusAddress: '120 Example Road',
    emergencyNumber: '911',
    raisedBy: JON,
    raisedAt: new Date().toISOString(),
    escalatedAt: null,
    endedAt: null,
    seenCount: 0,
    recipients: [buildRecipient()],
    timeline: [],
    incidentDraft: null,
    canRespond: true,
    canEnd: false,
    ...overrides,
  }
}

function StartScreen() {
  return (
    <>
      <ActiveEmergencyList />
      <GetHelpButton />
    </>
  )
}

function Listener() {
  useEmergencyListener()
  return null
}

interface AppOptions {
  account?: AccountRead
  /** The server's active emergencies, read at each request. */
  active?: EmergencyRead[]
}

/** Renders the emergency screens and their listener as Maria. It needs fake timers. */
export async function renderEmergencyApp({
  account = buildAccount(),
  active = [],
}: AppOptions = {}): Promise<AppServices> {
  const services = await signIn(await launchServices(), account)
  fakeServer.onGet(matchPath('/emergencies/active')).reply(() => [200, active])
  fakeServer.onGet(matchPath('/campuses')).reply(200, [CAMPUS])
  fakeServer.onPut(/\/seen$/).reply(204)
  fakeServer.onGet().networkError()
  render(
    <AppProviders services={services}>
      <MembershipContext value={account.membership}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Start" component={StartScreen} />
            <Stack.Screen name="RaiseEmergency" component={RaiseEmergencyScreen} />
            <Stack.Screen name="Emergency" component={EmergencyScreen} />
          </Stack.Navigator>
          <Listener />
        </NavigationContainer>
      </MembershipContext>
    </AppProviders>,
  )
  await advanceTime()
  return services
}

/** The default is long enough for pending responses to render. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export async function emitChange({ socket }: AppServices, emergency: EmergencyRead): Promise<void> {
  act(() => socket.listeners('emergency:changed').forEach((listener) => listener({ emergency })))
  await advanceTime()
}

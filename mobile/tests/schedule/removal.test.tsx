import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Modal } from 'react-native'

import type { ShiftRead } from '../../src/api/generated/types.gen'
import type { MainRoutes } from '../../src/navigation/types'
import { EventScreen } from '../../src/screens/schedule/EventScreen'
import { RotationScreen } from '../../src/screens/schedule/RotationScreen'
import { API_URL, fakeServer, matchPath } from '../support/fakeServer'
import { buildAssignment, buildEvent, buildShift } from './factories'
import { pressButtons, renderAsLeader } from './support'

const ASSIGNMENT = buildAssignment('Jon')
const Stack = createNativeStackNavigator<MainRoutes>()

function EventStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Event" component={EventScreen} initialParams={{ eventId: 'event-1' }} />
      <Stack.Screen name="Rotation" component={RotationScreen} />
    </Stack.Navigator>
  )
}

/** On iOS the action runs after the sheet's dismissal, which the mocked `Modal` never reports. */
async function chooseShiftAction(name: string | RegExp): Promise<void> {
  await pressButtons('Options for Medical', name)
  await act(async () =>
    screen.UNSAFE_getAllByType(Modal).forEach(({ props }) => props.onDismiss?.()),
  )
}

function buildEditableEvent(shift: Partial<ShiftRead>) {
  return buildEvent({ shifts: [buildShift({ editScopes: ['this'], ...shift })] })
}

function listDeletedPaths(): (string | undefined)[] {
  return fakeServer.history.delete.map(({ url }) => url?.replace(API_URL, ''))
}

beforeEach(() => void fakeServer.onDelete().reply(204))

test('a confirmed removal takes the person off the shift', async () => {
  await renderAsLeader(EventScreen, buildEditableEvent({ assignments: [ASSIGNMENT] }))

  await pressButtons('Remove Jon from Medical', 'Remove')

  expect(listDeletedPaths()).toEqual(['/shifts/shift-1/assignments/Jon'])
})

test('a cancelled removal keeps the person on the shift', async () => {
  await renderAsLeader(EventScreen, buildEditableEvent({ assignments: [ASSIGNMENT] }))

  await pressButtons('Remove Jon from Medical', 'Cancel')

  expect(listDeletedPaths()).toEqual([])
})

test('a repeating shift is removed from the chosen dates', async () => {
  const event = buildEditableEvent({ editScopes: ['this', 'following', 'all'] })
  await renderAsLeader(EventScreen, event)

  await chooseShiftAction('Remove shift')
  fireEvent.press(await screen.findByRole('radio', { name: /^This and following/ }))
  await pressButtons('Remove shift')

  await screen.findByText('Shift removed')
  expect(listDeletedPaths()).toEqual(['/shifts/shift-1?scope=following'])
})

test('a confirmed stop deletes the rotation', async () => {
  const rotation = { people: [ASSIGNMENT.person], peoplePerTurn: 1 }
  fakeServer.onGet(matchPath('/teammates')).reply(200, [{ ...ASSIGNMENT.person, hasJoined: true }])
  fakeServer.onPost(matchPath('/shifts/shift-1/rotation/preview')).reply(200, [])
  await renderAsLeader(EventStack, buildEditableEvent({ rotation, canRotate: true }))
  await chooseShiftAction(/^Edit rotation/)

  await pressButtons('Stop rotation', 'Stop rotation')

  await screen.findByText('Rotation stopped')
  expect(listDeletedPaths()).toEqual(['/shifts/shift-1/rotation'])
})

import { useRoute } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { screen } from '@testing-library/react-native'
import type { ComponentType } from 'react'
import { Text } from 'react-native'

import type { AppServices } from '../../src/services/appServices'
import { renderScreen } from './renderScreen'

const Stack = createNativeStackNavigator()

function DestinationScreen() {
  const { name, params } = useRoute()
  return <Text testID="destination">{JSON.stringify({ name, params })}</Text>
}

/** Like `renderScreen`, with a stub screen for each of `routeNames`. */
export function renderWithDestinations(
  services: AppServices,
  Screen: ComponentType,
  routeNames: string[],
): void {
  renderScreen(services, () => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Origin" component={Screen} />
      {routeNames.map((name) => (
        <Stack.Screen key={name} name={name} component={DestinationScreen} />
      ))}
    </Stack.Navigator>
  ))
}

/** Resolves to the route of the stub screen that was opened. */
export async function findDestination(): Promise<{ name: string; params?: object }> {
  return JSON.parse((await screen.findByTestId('destination')).props.children)
}

import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { render } from '@testing-library/react-native'
import type { ComponentType } from 'react'

import { AppProviders } from '../../src/AppProviders'
import { MembershipContext } from '../../src/hooks/useMembership'
import type { AppServices } from '../../src/services/appServices'
import { useSessionStore } from '../../src/stores/sessionStore'

const Stack = createNativeStackNavigator()

function PreviousScreen() {
  return null
}

/** Renders one screen, with a blank one to go back to, as whoever is signed in to `services`. */
export function renderScreen(
  services: AppServices,
  Screen: ComponentType<any>,
  params?: object,
): void {
  render(
    <AppProviders services={services}>
      <MembershipContext value={useSessionStore.getState().account?.membership ?? null}>
        <NavigationContainer
          initialState={{ routes: [{ name: 'Previous' }, { name: 'ScreenUnderTest', params }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="ScreenUnderTest" component={Screen} />
          </Stack.Navigator>
        </NavigationContainer>
      </MembershipContext>
    </AppProviders>,
  )
}

import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { render } from '@testing-library/react-native'
import type { ComponentType } from 'react'

import { AppProviders } from '../../src/AppProviders'
import { MembershipContext } from '../../src/hooks/useMembership'
import type { AppServices } from '../../src/services/appServices'
import { useSessionStore } from '../../src/stores/sessionStore'

const Stack = createNativeStackNavigator()

/** Renders one screen inside the app's providers, as whoever is signed in to `services`. */
export function renderScreen(
  services: AppServices,
  Screen: ComponentType<any>,
  params?: object,
): void {
  render(
    <AppProviders services={services}>
      <MembershipContext value={useSessionStore.getState().account?.membership ?? null}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </MembershipContext>
    </AppProviders>,
  )
}

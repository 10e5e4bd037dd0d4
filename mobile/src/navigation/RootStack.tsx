import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import type { AccountRead } from '../api/generated/types.gen'
import { CreateChurchScreen } from '../screens/onboarding/CreateChurchScreen'
import { JoinChurchScreen } from '../screens/onboarding/JoinChurchScreen'
import { NameScreen } from '../screens/onboarding/NameScreen'
import { LoginCodeScreen } from '../screens/signIn/LoginCodeScreen'
import { SignInScreen } from '../screens/signIn/SignInScreen'
import { useSessionStore } from '../stores/sessionStore'
import { useTheme } from '../theme/useTheme'
import { MainStack } from './MainStack'
import type { OnboardingRoutes, SignInRoutes } from './types'

const Stack = createNativeStackNavigator<SignInRoutes & OnboardingRoutes>()

/** The session selects the sign-in, the onboarding or the main stack. */
export function RootStack({ signInAccessory }: { signInAccessory?: ReactNode }) {
  const account = useSessionStore((state) => state.account)
  const { scheme, colors } = useTheme()
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors['backdrop-top'] },
  }

  return (
    // The key discards every screen's state when the person or their church changes.
    <NavigationContainer
      key={account?.membership?.id ?? account?.id}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {account?.membership ? (
        <MainStack membership={account.membership} />
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {account ? renderOnboardingScreens(account) : renderSignInScreens(signInAccessory)}
        </Stack.Navigator>
      )}
    </NavigationContainer>
  )
}

function renderSignInScreens(accessory: ReactNode) {
  return (
    <>
      <Stack.Screen name="SignIn">{() => <SignInScreen accessory={accessory} />}</Stack.Screen>
      <Stack.Screen name="LoginCode" component={LoginCodeScreen} />
    </>
  )
}

function renderOnboardingScreens(account: AccountRead) {
  if (!account.displayName) {
    return <Stack.Screen name="Name" component={NameScreen} />
  }
  return (
    <>
      <Stack.Screen name="JoinChurch" component={JoinChurchScreen} />
      <Stack.Screen name="CreateChurch" component={CreateChurchScreen} />
    </>
  )
}

import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect } from 'react'

import type { OwnMembershipRead } from '../api/generated/types.gen'
import { useAppServices } from '../hooks/useAppServices'
import { MembershipContext } from '../hooks/useMembership'
import { connectRealtime } from '../services/realtime'
import { BackgroundListeners } from './BackgroundListeners'
import { MainTabs } from './MainTabs'
import { RoleGate } from './RoleGate'
import { MAIN_SCREENS } from './screens'
import type { ScreenDefinition } from './types'

const Stack = createNativeStackNavigator()

// Each domain's `ScreenMap` has checked its components against their routes' params.
const SCREENS = Object.entries(MAIN_SCREENS) as [string, ScreenDefinition<object>][]

export function MainStack({ membership }: { membership: OwnMembershipRead }) {
  const services = useAppServices()
  useEffect(() => connectRealtime(services), [services])

  return (
    <MembershipContext value={membership}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="MainTabs" component={MainTabs} />
        {SCREENS.map(([name, { component, requiredRole, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
            layout={({ children }) => <RoleGate requiredRole={requiredRole}>{children}</RoleGate>}
          />
        ))}
      </Stack.Navigator>
      <BackgroundListeners />
    </MembershipContext>
  )
}

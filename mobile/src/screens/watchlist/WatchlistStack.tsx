import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { useLockState, WatchlistLockContext } from '../../hooks/watchlist/lock'
import type { ScreenProps } from '../../navigation/types'
import type { WatchlistStackRoutes } from './stackRoutes'
import { SubjectFormScreen } from './SubjectFormScreen'
import { SubjectLinkScreen } from './SubjectLinkScreen'
import { SubjectNoteFormScreen } from './SubjectNoteFormScreen'
import { SubjectScreen } from './SubjectScreen'
import { SubjectsScreen } from './SubjectsScreen'
import { WatchlistGate } from './WatchlistGate'

const Stack = createNativeStackNavigator<WatchlistStackRoutes>()

/** One unlock covers these screens, and leaving them for any other screen locks again. */
export function WatchlistStack({ route }: ScreenProps<'Watchlist'>) {
  const { subjectId, incidentId } = route.params ?? {}
  const lock = useLockState()
  return (
    <WatchlistLockContext value={lock}>
      <Stack.Navigator
        initialRouteName={incidentId ? 'SubjectLink' : subjectId ? 'Subject' : 'Subjects'}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <WatchlistGate>{children}</WatchlistGate>}
      >
        <Stack.Screen name="Subjects" component={SubjectsScreen} />
        <Stack.Screen name="Subject" component={SubjectScreen} initialParams={{ subjectId }} />
        <Stack.Screen
          name="SubjectLink"
          component={SubjectLinkScreen}
          initialParams={{ incidentId }}
        />
        {/* A form keeps its values while locked, so `WatchlistFormScaffold` gates its fields. */}
        <Stack.Group screenLayout={({ children }) => children}>
          <Stack.Screen name="SubjectForm" component={SubjectFormScreen} />
          <Stack.Screen name="SubjectNoteForm" component={SubjectNoteFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </WatchlistLockContext>
  )
}

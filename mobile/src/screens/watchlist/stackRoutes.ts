import { useNavigation } from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

import type { SubjectRead } from '../../api/generated/types.gen'

export type EditedSubject = Pick<SubjectRead, 'id' | 'alias' | 'description' | 'riskLevel'>

/** The screens behind the lock. The rest of the app reaches them only through `Watchlist`. */
export type WatchlistStackRoutes = {
  Subjects: undefined
  Subject: { subjectId: string }
  SubjectForm: { subject: EditedSubject } | undefined
  SubjectNoteForm: { subjectId: string }
  SubjectLink: { incidentId: string }
}

export type WatchlistScreenProps<Name extends keyof WatchlistStackRoutes> = NativeStackScreenProps<
  WatchlistStackRoutes,
  Name
>

export function useWatchlistNavigation() {
  return useNavigation<NativeStackNavigationProp<WatchlistStackRoutes>>()
}

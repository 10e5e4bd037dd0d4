import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native'
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

import type { AccoladeRoutes } from '../screens/accolades/routes'
import type { AlertRoutes } from '../screens/alerts/routes'
import type { AnnouncementRoutes } from '../screens/announcements/routes'
import type { AuditRoutes } from '../screens/audit/routes'
import type { AutoFillRoutes } from '../screens/autoFill/routes'
import type { AvailabilityRoutes } from '../screens/availability/routes'
import type { CampusRoutes } from '../screens/campuses/routes'
import type { ChatRoutes } from '../screens/chat/routes'
import type { DutyRoutes } from '../screens/duty/routes'
import type { EmergencyRoutes } from '../screens/emergencies/routes'
import type { ExportRoutes } from '../screens/exports/routes'
import type { IncidentRoutes } from '../screens/incidents/routes'
import type { MemberRoutes } from '../screens/members/routes'
import type { OperationsSummaryRoutes } from '../screens/operationsSummary/routes'
import type { ResourceRoutes } from '../screens/resources/routes'
import type { RosterImportRoutes } from '../screens/rosterImport/routes'
import type { ScheduleRoutes } from '../screens/schedule/routes'
import type { SettingsRoutes } from '../screens/settings/routes'
import type { TaskRoutes } from '../screens/tasks/routes'
import type { WatchlistRoutes } from '../screens/watchlist/routes'

export type TabRoutes = {
  Home: undefined
  Schedule: undefined
  Tasks: undefined
  Chat: undefined
  More: undefined
}

export type MainRoutes = {
  MainTabs: NavigatorScreenParams<TabRoutes> | undefined
} & AccoladeRoutes &
  AlertRoutes &
  AnnouncementRoutes &
  AuditRoutes &
  AutoFillRoutes &
  AvailabilityRoutes &
  CampusRoutes &
  ChatRoutes &
  DutyRoutes &
  EmergencyRoutes &
  ExportRoutes &
  IncidentRoutes &
  MemberRoutes &
  OperationsSummaryRoutes &
  ResourceRoutes &
  RosterImportRoutes &
  ScheduleRoutes &
  SettingsRoutes &
  TaskRoutes &
  WatchlistRoutes

export type SignInRoutes = {
  SignIn: undefined
  LoginCode: { email: string; resendAfterSeconds: number }
}

export type OnboardingRoutes = { Name: undefined; JoinChurch: undefined; CreateChurch: undefined }

type AllRoutes = MainRoutes & SignInRoutes & OnboardingRoutes

export type ScreenProps<Name extends keyof AllRoutes> = NativeStackScreenProps<AllRoutes, Name>

export interface ScreenDefinition<Props> {
  component: ComponentType<Props>
  /** Anyone with a lower role sees "No access" in its place. */
  requiredRole?: 'leader' | 'admin'
  options?: NativeStackNavigationOptions
}

/** A domain's screens, by route name. */
export type ScreenMap<Routes extends ParamListBase> = {
  [Name in keyof Routes & keyof AllRoutes]: ScreenDefinition<ScreenProps<Name>>
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends AllRoutes {}
  }
}

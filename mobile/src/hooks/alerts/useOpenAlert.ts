import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { use } from 'react'

import { markAlertReadMutation } from '../../api/generated/@tanstack/react-query.gen'
import type { AlertReference } from '../../device/notifications'
import { invalidateTopics } from '../../services/queryClient'
import { getAlertRoute } from './alertRoutes'

/** Returns a function that opens an alert's subject and marks the alert read. */
export function useOpenAlert(): (alert: AlertReference) => void {
  const navigation = useNavigation()
  const container = use(NavigationContainerRefContext)
  const queryClient = useQueryClient()
  // A failure only leaves the alert unread, so it shows no error.
  const { mutate: markAlertRead } = useMutation({
    ...markAlertReadMutation(),
    onSuccess: () => invalidateTopics(queryClient, ['alerts']),
  })

  return (alert) => {
    const { name, params } = getAlertRoute(alert)
    const openRoute = container?.getCurrentRoute()
    const isAlreadyOpen =
      openRoute?.name === name && JSON.stringify(openRoute.params) === JSON.stringify(params)
    if (name === 'MainTabs') {
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }))
    } else if (!isAlreadyOpen) {
      // `navigate` would reuse a screen that shows another record, with the text typed there.
      navigation.dispatch(StackActions.push(name, params))
    }
    markAlertRead({ path: { alert_id: alert.id } })
  }
}

import { NavigationContainerRefContext, StackActions } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { use, useEffect, useEffectEvent, useRef } from 'react'
import { AccessibilityInfo, Keyboard, Vibration } from 'react-native'
import Toast from 'react-native-toast-message'

import type { EmergencyRead } from '../../api/generated/types.gen'
import { storeEmergency } from '../../services/emergencies/cache'
import { isResponseNeeded } from '../../services/emergencies/recipients'
import { describeHeadline } from '../../services/emergencies/wording'
import { answerConfirmation } from '../../stores/confirmationStore'
import { joinDetails } from '../../utils/text'
import { useMembership } from '../useMembership'
import { useSocketEvent } from '../useSocketEvent'
import { useActiveEmergencies } from './queries'

const OUTCOME_VISIBILITY_MS = 10_000
const VIBRATION_PATTERN_MS = [0, 700, 500, 700, 500, 700, 500, 700, 500, 700]

/** An emergency interrupts the member once when it is raised, and once more if it escalates. */
function getInterruptionKey({ id, escalatedAt }: EmergencyRead): string {
  return `${id}:${escalatedAt}`
}

/** Keeps the emergency queries current, and opens an emergency that needs the member's answer. */
export function useEmergencyListener(): void {
  const queryClient = useQueryClient()
  const navigation = use(NavigationContainerRefContext)
  const membership = useMembership()
  const { data: emergencies } = useActiveEmergencies()
  const handledKeysRef = useRef(new Set<string>())

  function isOpen({ id }: EmergencyRead): boolean {
    const params = navigation?.getCurrentRoute()?.params as { emergencyId?: string } | undefined
    return params?.emergencyId === id
  }

  function showOutcomeToast(emergency: EmergencyRead): void {
    const headline = describeHeadline(emergency)
    Toast.show({
      type: 'success',
      text1: headline,
      text2: joinDetails(emergency.location, emergency.campusName),
      visibilityTime: OUTCOME_VISIBILITY_MS,
      onPress: () => navigation?.navigate('Emergency', { emergencyId: emergency.id }),
    })
    AccessibilityInfo.announceForAccessibility(headline)
  }

  useSocketEvent('emergency:changed', ({ emergency }) => {
    const wasActive = emergencies?.some(({ id }) => id === emergency.id)
    storeEmergency(queryClient, emergency)
    if (wasActive && emergency.endedAt && !isOpen(emergency)) {
      showOutcomeToast(emergency)
    }
  })

  const openEmergency = useEffectEvent((emergency: EmergencyRead) => {
    // Nothing may cover the member's own call for help, and a drill may not cover a real emergency.
    // `ActiveEmergencyList` shows it on those screens instead.
    const isRaising = navigation?.getCurrentRoute()?.name === 'RaiseEmergency'
    const isOutranked = emergency.isDrill && emergencies?.some(({ isDrill }) => !isDrill)
    if (!isOpen(emergency) && !isRaising && !isOutranked) {
      answerConfirmation(false)
      Keyboard.dismiss()
      navigation?.dispatch(StackActions.push('Emergency', { emergencyId: emergency.id }))
    }
  })

  useEffect(() => {
    const unanswered = emergencies?.filter((item) => isResponseNeeded(item, membership.id)) ?? []
    const arrivals = unanswered.filter(
      (item) => !handledKeysRef.current.has(getInterruptionKey(item)),
    )
    arrivals.forEach((item) => handledKeysRef.current.add(getInterruptionKey(item)))
    if (arrivals.length > 0) {
      Vibration.vibrate(VIBRATION_PATTERN_MS)
      openEmergency(arrivals[0])
    } else if (unanswered.length === 0 && handledKeysRef.current.size > 0) {
      Vibration.cancel()
    }
  }, [emergencies, membership.id])
}

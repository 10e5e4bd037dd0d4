import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect, useRef, useState } from 'react'

import { raiseEmergency } from '../../api/generated/sdk.gen'
import type { EmergencyCreate } from '../../api/generated/types.gen'
import { storeEmergency } from '../../services/emergencies/cache'
import { useNewRecordId } from '../useAppForm'
import { buildEmergencyOptions } from './queries'

export const CONFIRMATION_TIMEOUT_MS = 3000

export type EmergencyContent = Required<Omit<EmergencyCreate, 'id'>>

export interface EmergencyAttempt {
  content: EmergencyContent
  status: 'sending' | 'unconfirmed'
  error?: unknown
}

interface EmergencySender {
  emergencyId: string
  /** Null until the first send. */
  attempt: EmergencyAttempt | null
  isConfirmed: boolean
  send: (content: EmergencyContent) => Promise<void>
}

/**
 * Sends one request for each call of `send`, all under one id, whether or not the app is marked
 * offline. Nothing is queued or retried, because a late call for help would mislead the team.
 */
export function useRaiseEmergency(): EmergencySender {
  const queryClient = useQueryClient()
  const emergencyId = useNewRecordId()
  const [attempt, setAttempt] = useState<EmergencyAttempt | null>(null)
  const controllerRef = useRef<AbortController>(undefined)
  // Reads the cache only, so a socket event confirms the emergency if the response is lost.
  const { data } = useQuery({ ...buildEmergencyOptions(emergencyId), enabled: false })

  useEffect(() => () => controllerRef.current?.abort(), [])

  useEffect(() => {
    if (attempt?.status === 'sending') {
      const timer = setTimeout(
        () => setAttempt({ ...attempt, status: 'unconfirmed' }),
        CONFIRMATION_TIMEOUT_MS,
      )
      return () => clearTimeout(timer)
    }
  }, [attempt])

  async function send(content: EmergencyContent): Promise<void> {
    controllerRef.current?.abort()
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    setAttempt({ content, status: 'sending' })
    try {
      const response = await raiseEmergency({ body: { id: emergencyId, ...content }, signal })
      storeEmergency(queryClient, response.data)
    } catch (error) {
      if (!signal.aborted) {
        setAttempt({ content, status: 'unconfirmed', error })
      }
    }
  }

  return { emergencyId, attempt, isConfirmed: data !== undefined, send }
}

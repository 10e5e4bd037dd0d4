import { useIsFocused } from '@react-navigation/native'
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { useThrottledCallback } from 'use-debounce'

import { isTransientError } from '../../api/errors'
import { markChannelReadMutation } from '../../api/generated/@tanstack/react-query.gen'
import type { ChannelRead } from '../../api/generated/types.gen'
import { applyChannelState } from '../../services/chat/channelCache'
import { type Conversation, getReadableSequence } from '../../services/chat/conversation'
import { useMembership } from '../useMembership'

// Well under the three seconds after which the server sends a push.
const MARK_INTERVAL_MS = 1000
const MAX_RETRY_COUNT = 3

/** Marks messages as read while the conversation is in front and the app is in the foreground. */
export function useReadMarker(channel: ChannelRead, conversation: Conversation | undefined): void {
  const queryClient = useQueryClient()
  const membership = useMembership()
  const isScreenFocused = useIsFocused()
  const isAppInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  )
  const { mutate } = useMutation({
    ...markChannelReadMutation(),
    networkMode: 'online',
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    onSuccess: (state) => applyChannelState(queryClient, state),
  })
  const markRead = useThrottledCallback(
    (sequence: number) => mutate({ path: { channel_id: channel.id }, body: { sequence } }),
    MARK_INTERVAL_MS,
  )
  const sequence = conversation ? getReadableSequence(conversation, membership.id) : 0
  const shouldMark = isScreenFocused && isAppInForeground && sequence > channel.lastReadSequence

  useEffect(() => {
    if (shouldMark) {
      markRead(sequence)
    }
  }, [markRead, sequence, shouldMark])

  useEffect(() => () => void markRead.flush(), [markRead])
}

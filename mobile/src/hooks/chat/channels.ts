import { useQuery, useQueryClient } from '@tanstack/react-query'

import {
  addChannelMembersMutation,
  createChannelMutation,
  listChannelMembersOptions,
  listChannelsOptions,
  openDirectChannelMutation,
  readChannelOptions,
  removeChannelMemberMutation,
  renameChannelMutation,
  setChannelMuteMutation,
} from '../../api/generated/@tanstack/react-query.gen'
import type { ChannelRead } from '../../api/generated/types.gen'
import type { QueryState } from '../../components/states/QueryView'
import { PERSISTED } from '../../services/queryPersistence'
import { useApiMutation } from '../useApiMutation'

export function useChannels() {
  return useQuery({ ...listChannelsOptions(), ...PERSISTED })
}

/** Reads the list's live copy. A direct channel is not in the list before its first message. */
export function useChannel(channelId: string): QueryState<ChannelRead> {
  const list = useQuery({
    ...listChannelsOptions(),
    ...PERSISTED,
    select: (channels) => channels.find(({ id }) => id === channelId),
  })
  const single = useQuery({
    ...readChannelOptions({ path: { channel_id: channelId } }),
    enabled: !list.data,
  })
  return list.data ? list : single
}

export function useChannelMembers(channelId: string) {
  return useQuery(listChannelMembersOptions({ path: { channel_id: channelId } }))
}

export function useOpenDirectChannel() {
  const queryClient = useQueryClient()
  return useApiMutation(
    {
      ...openDirectChannelMutation(),
      onSuccess(channel) {
        const { queryKey } = readChannelOptions({ path: { channel_id: channel.id } })
        queryClient.setQueryData(queryKey, channel)
      },
    },
    [],
  )
}

export function useCreateChannel() {
  return useApiMutation(createChannelMutation(), ['chat'])
}

export function useRenameChannel() {
  return useApiMutation(renameChannelMutation(), ['chat'])
}

export function useSetChannelMute() {
  return useApiMutation(setChannelMuteMutation(), ['chat'])
}

export function useAddChannelMembers() {
  return useApiMutation(addChannelMembersMutation(), ['chat'])
}

export function useRemoveChannelMember() {
  return useApiMutation(removeChannelMemberMutation(), ['chat'])
}

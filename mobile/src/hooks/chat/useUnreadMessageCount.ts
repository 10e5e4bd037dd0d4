import { useChannels } from './channels'

/** Muted channels do not count. */
export function useUnreadMessageCount(): number {
  const { data: channels = [] } = useChannels()
  return channels.reduce((total, channel) => total + (channel.isMuted ? 0 : channel.unreadCount), 0)
}

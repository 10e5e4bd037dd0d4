import type { ScreenMap } from '../../navigation/types'

export type ChatRoutes = {
  Conversation: { channelId: string }
}

export const chatScreens: ScreenMap<ChatRoutes> = {}

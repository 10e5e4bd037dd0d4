import type { ScreenMap } from '../../navigation/types'
import { ChannelDetailsScreen } from './ChannelDetailsScreen'
import { ConversationScreen } from './ConversationScreen'
import { NewChannelScreen } from './NewChannelScreen'
import { NewDirectMessageScreen } from './NewDirectMessageScreen'
import { RenameChannelScreen } from './RenameChannelScreen'

export type ChatRoutes = {
  Conversation: { channelId: string }
  ChannelDetails: { channelId: string }
  NewChannel: undefined
  NewDirectMessage: undefined
  RenameChannel: { channelId: string }
}

export const chatScreens: ScreenMap<ChatRoutes> = {
  Conversation: { component: ConversationScreen },
  ChannelDetails: { component: ChannelDetailsScreen },
  NewChannel: { component: NewChannelScreen, requiredRole: 'leader' },
  NewDirectMessage: { component: NewDirectMessageScreen },
  RenameChannel: { component: RenameChannelScreen, requiredRole: 'leader' },
}

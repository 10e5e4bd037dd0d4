import { View } from 'react-native'

import type { ChannelKind, ChannelRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import { Icon, type IconName } from '../../components/Icon'

const KIND_ICONS: Record<ChannelKind, IconName> = {
  church: 'shield-checkmark',
  campus: 'business',
  custom: 'people',
  direct: 'person',
}

export function ChannelIcon({ channel, size = 48 }: { channel: ChannelRead; size?: number }) {
  if (channel.otherMember) {
    return <Avatar person={channel.otherMember} size={size} />
  }
  return (
    <View
      className="items-center justify-center rounded-input bg-info-fill"
      style={{ width: size, height: size }}
    >
      <Icon name={KIND_ICONS[channel.kind]} size={size / 2} color="info" />
    </View>
  )
}

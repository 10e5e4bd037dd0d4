import { useTranslation } from 'react-i18next'

import type { ChannelRead, TeammateRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { ListRow } from '../../components/ListRow'
import { useChannel, useChannelMembers, useRemoveChannelMember } from '../../hooks/chat/channels'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { requestConfirmation } from '../../stores/confirmationStore'
import { ChannelSettings } from './ChannelSettings'

export function ChannelDetailsScreen({ route }: ScreenProps<'ChannelDetails'>) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('chat.details')} query={useChannel(route.params.channelId)}>
      {(channel) => <ChannelDetails channel={channel} />}
    </QueryGate>
  )
}

function ChannelDetails({ channel }: { channel: ChannelRead }) {
  const { t } = useTranslation()
  const membership = useMembership()
  const query = useChannelMembers(channel.id)
  const removeMember = useRemoveChannelMember()
  const members = query.data ?? []

  async function confirmRemoval({ id, name }: TeammateRead): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.removePersonTitle', { name }),
      message: t('chat.removePersonMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await removeMember.perform({ path: { channel_id: channel.id, member_id: id } })
    }
  }

  function renderMember(member: TeammateRead) {
    const isSelf = member.id === membership.id
    const status = member.hasJoined ? undefined : t('chat.notJoined')
    return (
      <Card isFlush>
        <ListRow
          title={member.name}
          subtitle={isSelf ? t('chat.you') : status}
          leading={<Avatar person={member} size={40} />}
          action={
            channel.canManage &&
            !isSelf && (
              <IconButton
                icon="remove-circle-outline"
                variant="plain"
                accessibilityLabel={t('chat.removePerson', { name: member.name })}
                isBusy={removeMember.pendingVariables?.path.member_id === member.id}
                requiresConnection
                onPress={() => confirmRemoval(member)}
              />
            )
          }
        />
      </Card>
    )
  }

  return (
    <ListScaffold
      title={t('chat.details')}
      query={query}
      header={<ChannelSettings channel={channel} members={members} />}
      getSectionTitle={() => t('chat.peopleCount', { count: members.length })}
      renderItem={renderMember}
      empty={null}
    />
  )
}

import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ChannelRead, TeammateRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card, RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { ToggleRow } from '../../components/ToggleRow'
import {
  useAddChannelMembers,
  useRemoveChannelMember,
  useSetChannelMute,
} from '../../hooks/chat/channels'
import { useMembership } from '../../hooks/useMembership'
import { requestConfirmation } from '../../stores/confirmationStore'
import { useIsOnline } from '../../stores/connectivityStore'
import { useIsNarrow } from '../../theme/fontScale'
import { ChannelIcon } from './ChannelIcon'
import { ChannelPeopleSheet } from './ChannelPeopleSheet'

interface ChannelSettingsProps {
  channel: ChannelRead
  members: TeammateRead[]
}

export function ChannelSettings({ channel, members }: ChannelSettingsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const membership = useMembership()
  const isOnline = useIsOnline()
  const isNarrow = useIsNarrow()
  const setMute = useSetChannelMute()
  const addMembers = useAddChannelMembers()
  const removeMember = useRemoveChannelMember()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const path = { channel_id: channel.id }

  async function addSelectedPeople(): Promise<void> {
    if (await addMembers.perform({ path, body: { memberIds: selectedIds } })) {
      setIsSheetOpen(false)
      setSelectedIds([])
    }
  }

  async function leaveChannel(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.leaveTitle', { name: channel.name }),
      message: t('chat.leaveMessage'),
      confirmLabel: t('chat.leave'),
      isDestructive: true,
    })
    const variables = { path: { ...path, member_id: membership.id } }
    if (isConfirmed && (await removeMember.perform(variables))) {
      navigation.dispatch(StackActions.popToTop())
    }
  }

  return (
    <>
      <Card className={isNarrow ? 'gap-2' : 'flex-row items-center gap-4'}>
        <ChannelIcon channel={channel} size={60} />
        <View className="shrink gap-1">
          <AppText variant="title">{channel.name}</AppText>
          <AppText variant="secondary">{t(`chat.audiences.${channel.kind}`)}</AppText>
        </View>
      </Card>
      <RowGroup>
        <ToggleRow
          title={t('chat.mute')}
          subtitle={t('chat.muteHint')}
          leading={<IconTile icon="notifications-off" tone="neutral" />}
          value={setMute.pendingVariables?.body.isMuted ?? channel.isMuted}
          isDisabled={!isOnline || setMute.isPending}
          onChange={(isMuted) => setMute.perform({ path, body: { isMuted } })}
        />
        {channel.canManage && (
          <ListRow
            title={t('chat.addPeople')}
            leading={<IconTile icon="person-add" />}
            isDisabled={!isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {channel.canManage && (
          <ListRow
            title={t('chat.renameChannel')}
            leading={<IconTile icon="pencil" />}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('RenameChannel', { channelId: channel.id })}
          />
        )}
        {channel.canLeave && (
          <ListRow
            title={t('chat.leave')}
            titleColor="danger"
            leading={<IconTile icon="exit" tone="danger" />}
            hasChevron={false}
            isDisabled={!isOnline || removeMember.isPending}
            onPress={leaveChannel}
          />
        )}
      </RowGroup>
      <ChannelPeopleSheet
        isVisible={isSheetOpen}
        excludedIds={members.map(({ id }) => id)}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={t('chat.addSelected', { count: selectedIds.length })}
            isDisabled={selectedIds.length === 0}
            isBusy={addMembers.isPending}
            requiresConnection
            onPress={addSelectedPeople}
          />
        }
      />
    </>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { ChannelRead } from '../../api/generated/types.gen'
import { zChannelUpdate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useChannel, useRenameChannel } from '../../hooks/chat/channels'
import { useRecordForm } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'

export function RenameChannelScreen({ route }: ScreenProps<'RenameChannel'>) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('chat.renameChannel')} query={useChannel(route.params.channelId)}>
      {(channel) => <ChannelNameForm channel={channel} />}
    </QueryGate>
  )
}

function ChannelNameForm({ channel }: { channel: ChannelRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const renameChannel = useRenameChannel()
  const form = useRecordForm(zChannelUpdate, { name: channel.name })
  return (
    <FormScaffold
      title={t('chat.renameChannel')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async (body) => {
        await renameChannel.submit({ path: { channel_id: channel.id }, body })
        navigation.goBack()
      }}
    >
      <Card>
        <TextField control={form.control} name="name" label={t('chat.channelName')} autoFocus />
      </Card>
    </FormScaffold>
  )
}

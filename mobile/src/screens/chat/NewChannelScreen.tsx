import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { zChannelCreate } from '../../api/generated/zod.gen'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Card, RowGroup } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { IconTile } from '../../components/IconTile'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useCreateChannel } from '../../hooks/chat/channels'
import { useTeammates } from '../../hooks/teammates'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { ChannelPeopleSheet } from './ChannelPeopleSheet'

export function NewChannelScreen({ navigation }: ScreenProps<'NewChannel'>) {
  const { t } = useTranslation()
  const membership = useMembership()
  const { data: teammates = [] } = useTeammates()
  const createChannel = useCreateChannel()
  const form = useAppForm(zChannelCreate, { id: useNewRecordId(), name: '', memberIds: [] })
  const {
    field: { value: memberIds, onChange: setMemberIds },
  } = useController({ control: form.control, name: 'memberIds' })
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <FormScaffold
      title={t('chat.newChannel')}
      form={form}
      submitLabel={t('chat.createChannel')}
      onSubmit={async (body) => {
        const channel = await createChannel.submit({ body })
        navigation.replace('Conversation', { channelId: channel.id })
      }}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('chat.channelName')}
          hint={t('chat.channelNameHint')}
        />
      </Card>
      <Section title={t('chat.peopleCount', { count: memberIds.length + 1 })}>
        <RowGroup>
          <ListRow
            title={t('chat.addPeople')}
            titleColor="link"
            leading={<IconTile icon="person-add" />}
            onPress={() => setIsSheetOpen(true)}
          />
          <ListRow
            title={membership.name}
            subtitle={t('chat.you')}
            leading={<Avatar person={membership} size={40} />}
          />
          {teammates
            .filter(({ id }) => memberIds.includes(id))
            .map((teammate) => (
              <ListRow
                key={teammate.id}
                title={teammate.name}
                leading={<Avatar person={teammate} size={40} />}
              />
            ))}
        </RowGroup>
      </Section>
      <ChannelPeopleSheet
        isVisible={isSheetOpen}
        excludedIds={[membership.id]}
        selectedIds={memberIds}
        onChange={setMemberIds}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />}
      />
    </FormScaffold>
  )
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { ListRow } from '../../components/ListRow'
import { SearchField } from '../../components/SearchField'
import { EmptyView, NoResultsView } from '../../components/states/EmptyView'
import { useOpenDirectChannel } from '../../hooks/chat/channels'
import { useTeammates } from '../../hooks/teammates'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { includesSearch } from '../../utils/text'
import { showErrorToast } from '../../utils/toasts'

export function NewDirectMessageScreen({ navigation }: ScreenProps<'NewDirectMessage'>) {
  const { t } = useTranslation()
  const membership = useMembership()
  const query = useTeammates()
  const openChannel = useOpenDirectChannel()
  const [search, setSearch] = useState('')
  const teammates = query.data?.filter(
    ({ id, name }) => id !== membership.id && includesSearch(name, search),
  )

  function openConversation(memberId: string): void {
    openChannel.submit({ body: { memberId } }).then(({ id }) => {
      if (navigation.isFocused()) {
        navigation.replace('Conversation', { channelId: id })
      }
    }, showErrorToast)
  }

  return (
    <ListScaffold
      title={t('chat.newMessage')}
      query={{ ...query, data: teammates }}
      header={
        <SearchField label={t('chat.searchPeople')} value={search} onChangeText={setSearch} />
      }
      renderItem={(teammate) => (
        <Card isFlush>
          <ListRow
            title={teammate.name}
            subtitle={teammate.hasJoined ? undefined : t('chat.notJoined')}
            leading={<Avatar person={teammate} />}
            trailing={
              openChannel.pendingVariables?.body.memberId === teammate.id && (
                <ActivityIndicator aria-label={t('common.loading')} />
              )
            }
            isDisabled={openChannel.isPending}
            onPress={() => openConversation(teammate.id)}
          />
        </Card>
      )}
      empty={
        search ? (
          <NoResultsView onClear={() => setSearch('')} />
        ) : (
          <EmptyView
            icon="people-outline"
            title={t('chat.noTeammatesTitle')}
            message={t(membership.isAdmin ? 'chat.noTeammatesAdmin' : 'chat.noTeammatesMessage')}
            action={
              membership.isAdmin && {
                label: t('members.invite.title'),
                icon: 'person-add',
                requiresConnection: true,
                onPress: () => navigation.navigate('Invite'),
              }
            }
          />
        )
      }
    />
  )
}

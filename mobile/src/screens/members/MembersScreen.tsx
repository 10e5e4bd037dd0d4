import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, ButtonRow } from '../../components/Button'
import { IconButton } from '../../components/IconButton'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { SearchField } from '../../components/SearchField'
import { SegmentedControl } from '../../components/SegmentedControl'
import { EmptyView, NoResultsView } from '../../components/states/EmptyView'
import { useMembers } from '../../hooks/members'
import { useSearchText } from '../../hooks/paging'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { MemberRow } from './MemberRow'

const FILTERS = ['team', 'invited', 'deactivated'] as const

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const { t } = useTranslation()
  const { isAdmin } = useMembership()
  const { text, setText, search } = useSearchText()
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('team')
  const query = useMembers(search, filter === 'team' ? undefined : filter)
  // The previous rows bridge typing in the search box, but are wrong under another filter.
  const members = query.isPlaceholderData && !search ? undefined : query.data
  const isOnlyMember = filter === 'team' && !search && members?.length === 1
  const inviteAction = {
    label: t('members.invite.title'),
    requiresConnection: true,
    onPress: () => navigation.navigate('Invite'),
  }

  function renderEmptyView() {
    if (search || filter === 'team') {
      return <NoResultsView onClear={() => setText('')} />
    }
    return (
      <EmptyView
        icon={filter === 'invited' ? 'mail-outline' : 'people-outline'}
        title={t(`members.empty.${filter}Title`)}
        message={t(`members.empty.${filter}Message`)}
        action={isAdmin && filter === 'invited' && inviteAction}
      />
    )
  }

  return (
    <ListScaffold
      title={t('members.title')}
      query={{ ...query, data: members }}
      actions={
        isAdmin && (
          <IconButton
            icon="add"
            variant="primary"
            accessibilityLabel={inviteAction.label}
            requiresConnection
            onPress={inviteAction.onPress}
          />
        )
      }
      header={
        <>
          <SegmentedControl
            segments={FILTERS.map((value) => ({ value, label: t(`members.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <SearchField label={t('members.search')} value={text} onChangeText={setText} />
          {isAdmin && !text && (
            <ButtonRow>
              <Button
                label={t('rosterImport.title')}
                icon="cloud-upload-outline"
                variant="secondary"
                isCompact
                className="grow"
                requiresConnection
                onPress={() => navigation.navigate('RosterImport')}
              />
              <Button
                label={t('members.accolades')}
                icon="ribbon-outline"
                variant="secondary"
                isCompact
                className="grow"
                onPress={() => navigation.navigate('Accolades')}
              />
            </ButtonRow>
          )}
        </>
      }
      renderItem={(member) => (
        <>
          <MemberRow member={member} />
          {isOnlyMember && (
            <EmptyView
              icon="people-outline"
              title={t('members.empty.aloneTitle')}
              message={t('members.empty.aloneMessage')}
              action={inviteAction}
            />
          )}
        </>
      )}
      empty={renderEmptyView()}
    />
  )
}

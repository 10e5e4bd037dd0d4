import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { VirtualList } from '../../components/layouts/VirtualList'
import { OptionRow } from '../../components/overlays/OptionSheet'
import { Sheet } from '../../components/overlays/Sheet'
import { SearchField } from '../../components/SearchField'
import { QueryView } from '../../components/states/QueryView'
import { useTeammates } from '../../hooks/teammates'
import { includesSearch } from '../../utils/text'

interface ChannelPeopleSheetProps {
  isVisible: boolean
  /** The people who are in the channel already. */
  excludedIds: string[]
  selectedIds: string[]
  footer: ReactNode
  onChange: (selectedIds: string[]) => void
  onClose: () => void
}

export function ChannelPeopleSheet({
  excludedIds,
  selectedIds,
  onChange,
  ...sheet
}: ChannelPeopleSheetProps) {
  const { t } = useTranslation()
  const query = useTeammates()
  const [search, setSearch] = useState('')

  function togglePerson(id: string): void {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id)
    onChange(selectedIds.includes(id) ? otherIds : [...otherIds, id])
  }

  return (
    <Sheet
      {...sheet}
      hasList
      title={t('chat.addPeople')}
      subtitle={t('chat.addPeopleHint')}
      header={
        <SearchField label={t('chat.searchPeople')} value={search} onChangeText={setSearch} />
      }
    >
      <VirtualList
        data={query.data?.filter(
          ({ id, name }) => !excludedIds.includes(id) && includesSearch(name, search),
        )}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <OptionRow
            role="checkbox"
            option={{
              label: item.name,
              description: item.hasJoined ? undefined : t('chat.notJoined'),
              leading: <Avatar person={item} size={40} />,
            }}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => togglePerson(item.id)}
          />
        )}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <AppText color="secondary" className="p-6 text-center">
                {t(search ? 'states.noResultsTitle' : 'chat.nobodyToAdd')}
              </AppText>
            )}
          </QueryView>
        }
      />
    </Sheet>
  )
}

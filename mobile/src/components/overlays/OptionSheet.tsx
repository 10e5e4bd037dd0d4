import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { useIsNarrow } from '../../theme/fontScale'
import { includesSearch } from '../../utils/text'
import { AppText } from '../AppText'
import { Icon } from '../Icon'
import { VirtualList } from '../layouts/VirtualList'
import { ListRow } from '../ListRow'
import { SearchField } from '../SearchField'
import { Sheet } from './Sheet'

export interface Option<Value> {
  value: Value
  label: string
  description?: string
  leading?: ReactNode
}

interface OptionSheetProps<Value> {
  isVisible: boolean
  title: string
  options: Option<Value>[]
  value: Value
  onSelect: (value: Value) => void
  onClose: () => void
}

const MAX_OPTIONS_WITHOUT_SEARCH = 8

/** Picks one option. A long list gets a search box. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  onClose,
  ...sheet
}: OptionSheetProps<Value>) {
  const { t } = useTranslation()
  const [search, setSearch] = useState('')

  function closeSheet(): void {
    setSearch('')
    onClose()
  }

  function renderOption(option: Option<Value>) {
    return (
      <OptionRow
        key={String(option.value)}
        role="radio"
        option={option}
        isSelected={option.value === value}
        onPress={() => {
          onSelect(option.value)
          closeSheet()
        }}
      />
    )
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheet} onClose={closeSheet}>
        <View className="-mx-4">{options.map(renderOption)}</View>
      </Sheet>
    )
  }
  return (
    <Sheet
      {...sheet}
      hasList
      onClose={closeSheet}
      header={<SearchField label={t('common.search')} value={search} onChangeText={setSearch} />}
    >
      <VirtualList
        data={options.filter(({ label, description = '' }) =>
          includesSearch(`${label} ${description}`, search),
        )}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <AppText color="secondary" className="p-6 text-center">
            {t('states.noResultsTitle')}
          </AppText>
        }
      />
    </Sheet>
  )
}

interface OptionRowProps {
  role: 'radio' | 'checkbox'
  option: Omit<Option<unknown>, 'value'>
  isSelected: boolean
  onPress: () => void
}

export function OptionRow({ role, option, isSelected, onPress }: OptionRowProps) {
  const isNarrow = useIsNarrow()
  const emptyIcon = role === 'radio' ? 'ellipse-outline' : 'square-outline'
  const selectedIcon = role === 'radio' ? 'checkmark-circle' : 'checkbox'
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className="active:opacity-60"
    >
      <ListRow
        title={option.label}
        subtitle={option.description}
        // A stacked row would put the check mark between two labels.
        leading={!isNarrow && option.leading}
        trailing={
          <Icon
            name={isSelected ? selectedIcon : emptyIcon}
            size={26}
            color={isSelected ? 'link' : 'outline'}
          />
        }
      />
    </Pressable>
  )
}

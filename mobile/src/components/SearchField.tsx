import { useTranslation } from 'react-i18next'

import { InputBox } from './forms/InputBox'
import { IconButton } from './IconButton'

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

const MAX_SEARCH_LENGTH = 100

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      action={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  )
}

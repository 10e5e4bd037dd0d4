import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { useTheme } from '../../theme/useTheme'
import { Button } from '../Button'

interface NextPageStatusProps {
  isLoading?: boolean
  hasFailed?: boolean
  onRetry: () => void
}

/** The footer of a paged list. */
export function NextPageStatus({ isLoading, hasFailed, onRetry }: NextPageStatusProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  if (isLoading) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.link} className="p-4" />
    )
  }
  return hasFailed ? (
    <Button label={t('states.retryNextPage')} variant="secondary" onPress={onRetry} />
  ) : null
}

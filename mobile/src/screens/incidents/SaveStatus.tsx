import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CodedError } from '../../api/errors'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { Notice } from '../../components/Notice'
import { useDraftFailures } from '../../hooks/incidents/drafts'
import { type Draft, isBackedUp } from '../../services/incidents/draft'
import { describeError } from '../../utils/toasts'

const STATUS_ICONS = {
  unsaved: 'create-outline',
  local: 'phone-portrait-outline',
  synced: 'cloud-done-outline',
} as const

interface SaveStatusProps {
  draft: Draft
  isStored: boolean
  hasSaveFailed: boolean
}

/** Says where the draft's latest change is kept. */
export function SaveStatus({ draft, isStored, hasSaveFailed }: SaveStatusProps) {
  const { t } = useTranslation()
  const { refusalCode } = useDraftFailures()(draft.id)

  if (hasSaveFailed) {
    return <Notice tone="danger" message={t('incidents.saveStatus.failed')} />
  }
  if (refusalCode) {
    const reason = describeError(new CodedError(refusalCode))
    return <Notice tone="warning" message={t('incidents.saveStatus.refused', { reason })} />
  }
  const storedStatus = isBackedUp(draft) ? 'synced' : 'local'
  const status = isStored ? storedStatus : 'unsaved'
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name={STATUS_ICONS[status]} size={16} color="secondary" />
      <AppText variant="secondary" className="shrink">
        {t(`incidents.saveStatus.${status}`)}
      </AppText>
    </View>
  )
}

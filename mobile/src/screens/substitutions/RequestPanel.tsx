import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type {
  SubstitutionRequestRead,
  SubstitutionRequestsRead,
} from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { AcceptRequestButton } from './AcceptRequestButton'
import { WithdrawRequestButton } from './WithdrawRequestButton'

interface RequestPanelProps {
  request: SubstitutionRequestRead
  group: keyof SubstitutionRequestsRead
}

/** Who needs cover, and what the viewer can do about it. */
export function RequestPanel({ request, group }: RequestPanelProps) {
  const { t } = useTranslation()
  const { requester, note, alertedCount } = request
  const isOwn = group === 'own'
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2 rounded-input bg-warning-fill p-3">
        <Icon name="swap-horizontal" color="warning" />
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle" color="warning">
            {isOwn
              ? t('substitutions.ownTitle')
              : t('substitutions.otherTitle', { name: requester.name })}
          </AppText>
          {note !== '' && (
            <AppText variant="secondary" color="warning">
              {t('substitutions.quotedNote', { note })}
            </AppText>
          )}
          {group !== 'available' && (
            <AppText variant="secondary" color="warning">
              {t(isOwn ? 'substitutions.ownStatus' : 'substitutions.otherStatus', {
                count: alertedCount,
              })}
            </AppText>
          )}
        </View>
      </View>
      {isOwn && <WithdrawRequestButton request={request} />}
      {group === 'available' && <AcceptRequestButton request={request} />}
    </View>
  )
}

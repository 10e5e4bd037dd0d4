import { useTranslation } from 'react-i18next'

import type { SubstitutionRequestRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { useAcceptSubstitutionRequest } from '../../hooks/substitutions'
import { showSuccessToast } from '../../utils/toasts'

export function AcceptRequestButton({ request }: { request: SubstitutionRequestRead }) {
  const { t } = useTranslation()
  const acceptRequest = useAcceptSubstitutionRequest()
  const { name } = request.requester

  async function takeSlot(): Promise<void> {
    if (await acceptRequest.perform({ path: { request_id: request.id } })) {
      showSuccessToast(t('substitutions.accepted', { name }))
    }
  }

  return (
    <Button
      label={t('substitutions.accept')}
      accessibilityLabel={t('substitutions.acceptLabel', { name })}
      icon="hand-left"
      isCompact
      requiresConnection
      isBusy={acceptRequest.isPending}
      onPress={takeSlot}
    />
  )
}

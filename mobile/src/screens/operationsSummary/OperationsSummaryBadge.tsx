import { useTranslation } from 'react-i18next'

import { Badge } from '../../components/Badge'
import { useOperationsSummary } from '../../hooks/operationsSummary'

export function OperationsSummaryBadge() {
  const { t } = useTranslation()
  const count = useOperationsSummary().data?.totalCount
  return count ? <Badge label={t('operationsSummary.badge', { count })} tone="warning" /> : null
}

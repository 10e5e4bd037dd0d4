import { useTranslation } from 'react-i18next'

import type { RiskLevel } from '../../api/generated/types.gen'
import { Badge, type BadgeProps } from '../../components/Badge'

const RISK_STYLES: Record<RiskLevel, Omit<BadgeProps, 'label'>> = {
  low: { tone: 'neutral', icon: 'eye' },
  medium: { tone: 'warning', icon: 'alert-circle' },
  high: { tone: 'danger', icon: 'warning' },
}

export function RiskBadge({ riskLevel }: { riskLevel: RiskLevel }) {
  const { t } = useTranslation()
  return <Badge label={t(`watchlist.riskBadges.${riskLevel}`)} {...RISK_STYLES[riskLevel]} />
}

import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { ProgressBar } from '../../components/ProgressBar'
import { useCampusNames } from '../../hooks/campuses'
import { joinDetails } from '../../utils/text'
import { formatDateRange } from '../schedule/dateText'
import type { AutoFillSetup } from './setup'

interface ProposalSummaryProps {
  setup: AutoFillSetup
  slotCount: number
  filledCount: number
}

export function ProposalSummary({ setup, slotCount, filledCount }: ProposalSummaryProps) {
  const { t } = useTranslation()
  const getCampusNames = useCampusNames()
  const title = t('autoFill.proposal.filled', { filledCount, count: slotCount })
  return (
    <Card className="gap-2">
      <AppText variant="overline" color="link">
        {joinDetails(
          formatDateRange(setup.startsOn, setup.endsOn),
          setup.campusId ? getCampusNames([setup.campusId]) : t('common.allCampuses'),
        )}
      </AppText>
      <AppText role="heading" variant="heroTitle" aria-live="polite">
        {title}
      </AppText>
      <ProgressBar fraction={filledCount / slotCount} accessibilityLabel={title} />
      <AppText variant="secondary">{t('autoFill.proposal.unpublished')}</AppText>
    </Card>
  )
}

import { useTranslation } from 'react-i18next'

import type { IncidentRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { useCloseReport, useReopenReport } from '../../hooks/incidents/reports'
import { showSuccessToast } from '../../utils/toasts'
import { formatDateTime } from '../../utils/wallTime'

/** Says who closed the report, and lets a leader close or reopen it. */
export function ReportStateControl({ report }: { report: IncidentRead }) {
  const { t } = useTranslation()
  const closeReport = useCloseReport()
  const reopenReport = useReopenReport()
  const { closedAt, closedBy } = report
  const isClosed = report.state === 'closed'

  async function toggleState(): Promise<void> {
    const mutation = isClosed ? reopenReport : closeReport
    if (await mutation.perform({ path: { incident_id: report.id } })) {
      showSuccessToast(t(isClosed ? 'incidents.reopened' : 'incidents.closed'))
    }
  }

  return (
    <>
      {closedAt && closedBy && (
        <Notice
          tone="success"
          message={t('incidents.closedBy', { name: closedBy.name, time: formatDateTime(closedAt) })}
        />
      )}
      {report.canReview && (
        <Button
          variant="secondary"
          icon={isClosed ? 'arrow-undo' : 'checkmark-done'}
          label={t(isClosed ? 'incidents.reopen' : 'incidents.close')}
          isBusy={closeReport.isPending || reopenReport.isPending}
          requiresConnection
          onPress={toggleState}
        />
      )}
    </>
  )
}

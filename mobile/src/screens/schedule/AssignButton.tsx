import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CandidateRead, ShiftRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { useAssignMember, useShiftCandidates } from '../../hooks/schedule/assignments'
import { showSuccessToast } from '../../utils/toasts'
import { CandidateSheet } from './CandidateSheet'
import { confirmOverride } from './warnings'

export function AssignButton({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  // With no open slot, every slot that is not accepted is waiting for an answer.
  const action = shift.openCount > 0 ? 'assign' : 'assignExtra'
  return (
    <>
      {shift.canAssign && (
        <Button
          label={t(`schedule.candidates.${action}`)}
          accessibilityLabel={t(`schedule.candidates.${action}Label`, { roleName: shift.roleName })}
          variant={shift.openCount > 0 ? 'tinted' : 'secondary'}
          icon="person-add"
          isCompact
          requiresConnection
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && <AssignSheet shift={shift} onClose={() => setIsPickerOpen(false)} />}
    </>
  )
}

/** Stays open while the shift has further open slots. */
function AssignSheet({ shift, onClose }: { shift: ShiftRead; onClose: () => void }) {
  const { t } = useTranslation()
  const query = useShiftCandidates(shift.id)
  const assignMember = useAssignMember()

  async function assignCandidate(candidate: CandidateRead): Promise<void> {
    const body = { memberId: candidate.id, override: candidate.warnings.length > 0 }
    const isAssigned =
      (await confirmOverride(candidate)) &&
      (await assignMember.perform({ path: { shift_id: shift.id }, body }))
    if (!isAssigned) {
      return
    }
    // `shift` is from before the assignment.
    if (shift.openCount > 1) {
      showSuccessToast(
        t('schedule.candidates.assigned', { name: candidate.name, roleName: shift.roleName }),
      )
    } else {
      onClose()
    }
  }

  return (
    <CandidateSheet
      roleName={shift.roleName}
      query={query}
      pendingId={assignMember.pendingVariables?.body.memberId}
      onChoose={assignCandidate}
      onClose={onClose}
    />
  )
}

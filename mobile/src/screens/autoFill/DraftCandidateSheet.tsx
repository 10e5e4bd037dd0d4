import { useTranslation } from 'react-i18next'

import type { CandidateRead } from '../../api/generated/types.gen'
import { useShiftCandidates } from '../../hooks/schedule/assignments'
import { requestConfirmation } from '../../stores/confirmationStore'
import { CandidateSheet } from '../schedule/CandidateSheet'
import { confirmOverride } from '../schedule/warnings'
import {
  addDraftWarnings,
  countUnfilledSlots,
  type DraftShift,
  type DraftSlot,
  fillSlot,
  listSameDayShifts,
  listShiftsOfPerson,
} from './draft'

interface DraftCandidateSheetProps {
  shifts: DraftShift[]
  slot: DraftSlot
  onChange: (shifts: DraftShift[]) => void
  onClose: () => void
}

/** The schedule's picker, with the draft taken into account. It stores nothing. */
export function DraftCandidateSheet({ shifts, slot, onChange, onClose }: DraftCandidateSheetProps) {
  const { t } = useTranslation()
  const { data, error, isPaused, refetch } = useShiftCandidates(slot.shift.id)
  const sameDayShifts = listSameDayShifts(shifts, slot.shift)
  // Publishing never assigns a person who has declined the shift.
  const candidates = data?.candidates.filter(({ hasDeclined }) => !hasDeclined) ?? []

  async function confirmMove({ id, name }: CandidateRead): Promise<boolean> {
    const roleNames = listShiftsOfPerson(sameDayShifts, id).map(({ roleName }) => roleName)
    if (roleNames.length === 0) {
      return true
    }
    return requestConfirmation({
      title: t('autoFill.proposal.moveTitle', { name }),
      message: t('autoFill.proposal.moveMessage', { roles: roleNames.join(', ') }),
      confirmLabel: t('autoFill.proposal.move'),
    })
  }

  async function chooseCandidate(chosen: CandidateRead): Promise<void> {
    // The move resolves the draft's warnings, so only the server's need an override.
    const candidate = candidates.find(({ id }) => id === chosen.id) ?? chosen
    if ((await confirmMove(candidate)) && (await confirmOverride(candidate))) {
      onChange(fillSlot(shifts, slot, candidate))
      onClose()
    }
  }

  const draftData = data && {
    ...data,
    openCount: countUnfilledSlots(slot.shift) + (slot.person ? 1 : 0),
    candidates: addDraftWarnings(candidates, sameDayShifts),
  }
  return (
    <CandidateSheet
      roleName={slot.shift.roleName}
      query={{ data: draftData, error, isPaused, refetch }}
      excludedIds={slot.shift.people.map(({ id }) => id)}
      onChoose={chooseCandidate}
      onClose={onClose}
    />
  )
}

import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { AutoFillProposalRead, AutoFillResultRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { IconButton } from '../../components/IconButton'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { ScreenFrame } from '../../components/layouts/ScreenFrame'
import { Notice } from '../../components/Notice'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { EmptyView } from '../../components/states/EmptyView'
import { usePublishAutoFill } from '../../hooks/autoFill'
import { requestConfirmation } from '../../stores/confirmationStore'
import { describeError } from '../../utils/toasts'
import { clearSlot, type DraftShift, type DraftSlot, listAssignments } from './draft'
import { DraftCandidateSheet } from './DraftCandidateSheet'
import { ProposalList } from './ProposalList'
import { ProposalSummary } from './ProposalSummary'
import type { AutoFillSetup } from './setup'
import { describeShift } from './wording'

interface ProposalStepProps {
  setup: AutoFillSetup
  proposal: AutoFillProposalRead
  onRestart: () => void
  onPublished: (result: AutoFillResultRead) => void
}

export function ProposalStep({ setup, proposal, onRestart, onPublished }: ProposalStepProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const publishAutoFill = usePublishAutoFill()
  const [shifts, setShifts] = useState<DraftShift[]>(proposal.shifts)
  const [slot, setSlot] = useState<DraftSlot>()
  const [openSheet, setOpenSheet] = useState<'actions' | 'candidates'>()
  const [failure, setFailure] = useState<string>()
  const assignments = listAssignments(shifts)

  async function confirmDiscard(leave: () => void): Promise<void> {
    // A request in progress may already have published it.
    if (publishAutoFill.isPending) {
      return
    }
    const shouldLeave =
      assignments.length === 0 ||
      (await requestConfirmation({
        title: t('autoFill.proposal.discardTitle'),
        message: t('autoFill.proposal.discardMessage'),
        confirmLabel: t('autoFill.proposal.discard'),
        cancelLabel: t('autoFill.proposal.keep'),
        isDestructive: true,
      }))
    if (shouldLeave) {
      leave()
    }
  }

  usePreventRemove(assignments.length > 0, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  )

  async function confirmPublication(): Promise<void> {
    const personCount = new Set(assignments.map(({ memberId }) => memberId)).size
    const isConfirmed = await requestConfirmation({
      title: t('autoFill.proposal.publishTitle', { count: assignments.length }),
      message: t('autoFill.proposal.publishMessage', { count: personCount }),
      confirmLabel: t('autoFill.proposal.publish'),
    })
    if (isConfirmed) {
      setFailure(undefined)
      await publishAutoFill
        .submit({ body: { assignments } })
        .then(onPublished, (error) => setFailure(describeError(error)))
    }
  }

  function selectSlot(selectedSlot: DraftSlot): void {
    if (!publishAutoFill.isPending) {
      setSlot(selectedSlot)
      setOpenSheet(selectedSlot.person ? 'actions' : 'candidates')
    }
  }

  if (proposal.openCount === 0) {
    return (
      <ScrollScaffold title={t('autoFill.title')}>
        <EmptyView
          icon="checkmark-done"
          tone="success"
          title={t('autoFill.proposal.noSlotsTitle')}
          message={t('autoFill.proposal.noSlotsMessage')}
          action={{ label: t('autoFill.proposal.changeRange'), onPress: onRestart }}
        />
      </ScrollScaffold>
    )
  }
  return (
    <ScreenFrame
      title={t('autoFill.proposal.title')}
      actions={
        <IconButton
          icon="options-outline"
          accessibilityLabel={t('autoFill.proposal.changeRange')}
          onPress={() => confirmDiscard(onRestart)}
        />
      }
      footer={
        <>
          {failure ? <Notice tone="danger" message={failure} /> : null}
          <Button
            label={t('autoFill.proposal.publish')}
            icon="paper-plane"
            requiresConnection
            isDisabled={assignments.length === 0}
            isBusy={publishAutoFill.isPending}
            onPress={confirmPublication}
          />
        </>
      }
    >
      <ProposalList
        proposal={proposal}
        shifts={shifts}
        summary={
          <ProposalSummary
            setup={setup}
            slotCount={proposal.openCount}
            filledCount={assignments.length}
          />
        }
        onSelectSlot={selectSlot}
      />
      {slot?.person && (
        <ActionSheet
          isVisible={openSheet === 'actions'}
          title={slot.person.name}
          subtitle={describeShift(slot.shift)}
          onClose={() => setOpenSheet(undefined)}
          actions={[
            {
              label: t('autoFill.proposal.replace'),
              icon: 'swap-horizontal',
              onPress: () => setOpenSheet('candidates'),
            },
            {
              label: t('autoFill.proposal.remove'),
              icon: 'remove-circle',
              isDestructive: true,
              onPress: () => setShifts(clearSlot(shifts, slot)),
            },
          ]}
        />
      )}
      {slot && openSheet === 'candidates' && (
        <DraftCandidateSheet
          shifts={shifts}
          slot={slot}
          onChange={setShifts}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </ScreenFrame>
  )
}

import { useState } from 'react'

import type { AutoFillProposalRead, AutoFillResultRead } from '../../api/generated/types.gen'
import { useProposeAutoFill } from '../../hooks/autoFill'
import { useMembership } from '../../hooks/useMembership'
import { ProposalStep } from './ProposalStep'
import { ResultStep } from './ResultStep'
import { type AutoFillSetup, buildPresetRange } from './setup'
import { SetupStep } from './SetupStep'

/** One route for three steps, because the proposal is stored nowhere else. */
export function AutoFillScreen() {
  const { isAdmin, campusIds } = useMembership()
  const proposeAutoFill = useProposeAutoFill()
  const [setup, setSetup] = useState<AutoFillSetup>(() => ({
    period: 'quarter',
    ...buildPresetRange('quarter'),
    campusId: !isAdmin && campusIds.length === 1 ? campusIds[0] : null,
  }))
  const [proposal, setProposal] = useState<AutoFillProposalRead>()
  const [result, setResult] = useState<AutoFillResultRead>()

  async function requestProposal(newSetup: AutoFillSetup): Promise<void> {
    const { startsOn, endsOn, campusId } = newSetup
    setSetup(newSetup)
    setProposal(await proposeAutoFill.submit({ body: { startsOn, endsOn, campusId } }))
  }

  if (!proposal) {
    return <SetupStep initialSetup={setup} onSubmit={requestProposal} />
  }
  if (!result) {
    return (
      <ProposalStep
        setup={setup}
        proposal={proposal}
        onRestart={() => setProposal(undefined)}
        onPublished={setResult}
      />
    )
  }
  return <ResultStep proposal={proposal} initialResult={result} />
}

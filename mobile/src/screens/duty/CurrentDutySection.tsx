import type { HomeRead } from '../../api/generated/types.gen'
import { useOpenDuty } from '../../hooks/duty'
import { ActiveEmergencyList } from '../emergencies/ActiveEmergencyList'
import { DutyCard } from './DutyCard'
import { DutyRosterLink } from './DutyRosterLink'

export function CurrentDutySection({ home }: { home: HomeRead }) {
  const duty = useOpenDuty(home.currentDuty)
  return (
    <>
      <ActiveEmergencyList />
      {duty ? <DutyCard duty={duty} /> : <DutyRosterLink />}
    </>
  )
}

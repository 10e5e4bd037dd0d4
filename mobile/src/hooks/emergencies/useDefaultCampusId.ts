import { useCampusOptions } from '../campuses'
import { useOpenDuty } from '../duty'
import { useHome } from '../home'
import { useMembership } from '../useMembership'

/** Where the member most likely is: at their shift, or else at a campus of their own. */
export function useDefaultCampusId(): string | undefined {
  const { campusIds } = useMembership()
  const duty = useOpenDuty(useHome().data?.currentDuty)
  const openCampusIds = useCampusOptions().map(({ value }) => value)
  return (
    duty?.campusId ??
    openCampusIds.find((campusId) => campusIds.includes(campusId)) ??
    openCampusIds.at(0) ??
    campusIds.at(0)
  )
}

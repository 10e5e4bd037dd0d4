import { useTranslation } from 'react-i18next'

import type { PersonRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import type { Option } from '../../components/overlays/OptionSheet'
import { useTeammates } from '../../hooks/teammates'
import { useMembership } from '../../hooks/useMembership'

/** The user, then their teammates. `currentAssignee` is included even if they have left. */
export function useAssigneeOptions(currentAssignee?: PersonRead | null): Option<string>[] {
  const { t } = useTranslation()
  const membership = useMembership()
  const { data: teammates = [] } = useTeammates()
  const people = [membership, ...teammates, ...(currentAssignee ? [currentAssignee] : [])]
  const peopleById = new Map(people.map((person) => [person.id, person]))
  return Array.from(peopleById.values(), (person) => ({
    value: person.id,
    label: person.id === membership.id ? t('tasks.form.me', { name: person.name }) : person.name,
    leading: <Avatar person={person} size={36} />,
  }))
}

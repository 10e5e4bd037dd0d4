import { useNavigation } from '@react-navigation/native'

import type { IncidentContent } from '../../api/generated/types.gen'

/** Returns a function that opens the form on a new draft. Defaults fill the omitted fields. */
export function useStartDraft(): (content: IncidentContent) => void {
  const { navigate } = useNavigation()
  return (content) => navigate('IncidentForm', { content })
}

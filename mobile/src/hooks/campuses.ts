import { useQuery } from '@tanstack/react-query'

import {
  createCampusMutation,
  listCampusesOptions,
  updateCampusMutation,
} from '../api/generated/@tanstack/react-query.gen'
import type { Option } from '../components/overlays/OptionSheet'
import { PERSISTED } from '../services/queryPersistence'
import { useApiMutation } from './useApiMutation'

/** Most screens read the campuses. They are refetched at each change and connection, not by age. */
export function useCampuses() {
  return useQuery({ ...listCampusesOptions(), ...PERSISTED, staleTime: Infinity })
}

/** The campuses to choose from: those not archived, and any among `selectedIds`. */
export function useCampusOptions(
  selectedIds: (string | null | undefined)[] = [],
): Option<string>[] {
  const { data: campuses = [] } = useCampuses()
  return campuses
    .filter((campus) => !campus.isArchived || selectedIds.includes(campus.id))
    .map((campus) => ({ value: campus.id, label: campus.name }))
}

/** Returns a function that lists the names of campuses: `Main Campus, North Campus`. */
export function useCampusNames(): (campusIds: string[]) => string {
  const { data: campuses = [] } = useCampuses()
  return (campusIds) =>
    campuses
      .filter((campus) => campusIds.includes(campus.id))
      .map((campus) => campus.name)
      .join(', ')
}

export function useCreateCampus() {
  return useApiMutation(createCampusMutation(), ['campuses'])
}

export function useUpdateCampus() {
  return useApiMutation(updateCampusMutation(), ['campuses'])
}

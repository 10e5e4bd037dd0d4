import type { HomeRead } from '../../api/generated/types.gen'

export function NextShiftsSection(_props: { home: HomeRead }) {
  return null
}

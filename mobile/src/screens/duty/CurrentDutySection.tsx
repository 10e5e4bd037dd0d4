import type { HomeRead } from '../../api/generated/types.gen'

export function CurrentDutySection(_props: { home: HomeRead }) {
  return null
}

import type { HomeRead } from '../../api/generated/types.gen'

export function MyTasksSection(_props: { home: HomeRead }) {
  return null
}

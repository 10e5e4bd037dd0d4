import type { HomeRead } from '../../api/generated/types.gen'

export function UnreadChatSection(_props: { home: HomeRead }) {
  return null
}

import type { AlertKind } from '../../api/generated/types.gen'
import type { IconName } from '../../components/Icon'
import { IconTile } from '../../components/IconTile'
import type { Tone } from '../../theme/tokens'

const TILES: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  emergency: { icon: 'warning', tone: 'danger' },
  incident: { icon: 'document-text', tone: 'warning' },
  schedule: { icon: 'calendar', tone: 'info' },
  announcement: { icon: 'megaphone', tone: 'info' },
  task: { icon: 'checkbox', tone: 'success' },
  chat: { icon: 'chatbubbles', tone: 'neutral' },
}

/** In the order that settings list them. */
export const ALERT_KINDS = Object.keys(TILES) as AlertKind[]

export function AlertKindTile({ kind }: { kind: AlertKind }) {
  return <IconTile {...TILES[kind]} />
}

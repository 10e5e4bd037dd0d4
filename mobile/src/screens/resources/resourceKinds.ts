import type { ResourceKind } from '../../api/generated/types.gen'
import type { IconName } from '../../components/Icon'
import type { Tone } from '../../theme/tokens'

export const KIND_TILES: Record<ResourceKind, { icon: IconName; tone: Tone }> = {
  sop: { icon: 'reader', tone: 'info' },
  pdf: { icon: 'document', tone: 'warning' },
  video: { icon: 'play-circle', tone: 'success' },
  link: { icon: 'link', tone: 'neutral' },
}

export const RESOURCE_KINDS = Object.keys(KIND_TILES) as ResourceKind[]

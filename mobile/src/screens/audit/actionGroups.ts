import { t } from 'i18next'

import type { AuditAction } from '../../api/generated/types.gen'
import { zAuditAction } from '../../api/generated/zod.gen'
import type { IconName } from '../../components/Icon'
import type { Option } from '../../components/overlays/OptionSheet'
import type { Tone } from '../../theme/tokens'

/** An action belongs to the first group whose pattern matches it. */
const ACTION_GROUPS = [
  { name: 'watchlist', pattern: /^(watchlist|subject)_/, icon: 'eye', tone: 'warning' },
  { name: 'reports', pattern: /^(incident|report)_/, icon: 'document-text', tone: 'danger' },
  {
    name: 'people',
    pattern: /^(invite|member|account|roster|accolade)_/,
    icon: 'people',
    tone: 'info',
  },
  { name: 'organization', pattern: /./, icon: 'settings', tone: 'neutral' },
] as const satisfies { name: string; pattern: RegExp; icon: IconName; tone: Tone }[]

type ActionGroup = (typeof ACTION_GROUPS)[number]

export type ActionFilter = ActionGroup['name'] | AuditAction

export function getActionGroup(action: AuditAction): ActionGroup {
  return ACTION_GROUPS.filter(({ pattern }) => pattern.test(action))[0]
}

export function listFilteredActions(filter: ActionFilter): AuditAction[] {
  return zAuditAction.options.filter((action) =>
    [action, getActionGroup(action).name].includes(filter),
  )
}

/** The groups, then each action. */
export function listActionOptions(): Option<ActionFilter>[] {
  const actions = ACTION_GROUPS.flatMap(({ name }) => listFilteredActions(name))
  return [
    ...ACTION_GROUPS.map(({ name }) => ({ value: name, label: t(`audit.groups.${name}`) })),
    ...actions.map((action) => ({ value: action, label: t(`audit.actions.${action}`) })),
  ]
}

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { EditScope } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { OptionRow } from '../../components/overlays/OptionSheet'
import { Sheet } from '../../components/overlays/Sheet'
import { formatDay } from '../../utils/wallTime'

export interface ScopeRequest {
  title: string
  scopes: EditScope[]
  /** Defaults to the first of `scopes`. */
  initialScope?: EditScope
  /** The start of the occurrence that the user opened. */
  startsAt: string
  describeConsequence?: (scope: EditScope) => string
  confirmLabel: string
  isDestructive?: boolean
}

interface ScopeSheetProps extends ScopeRequest {
  /** Called with null if the user backs out. */
  onAnswer: (scope: EditScope | null) => void
}

/** Asks which dates of a series a change reaches. */
export function ScopeSheet({ scopes, onAnswer, ...request }: ScopeSheetProps) {
  const { t } = useTranslation()
  const [selectedScope, setSelectedScope] = useState(request.initialScope ?? scopes[0])
  const consequence = request.describeConsequence?.(selectedScope)
  return (
    <Sheet
      isVisible
      title={request.title}
      onClose={() => onAnswer(null)}
      footer={
        <>
          {consequence ? <Notice tone="warning" message={consequence} /> : null}
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            requiresConnection
            onPress={() => onAnswer(selectedScope)}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={request.title} className="-mx-4">
        {scopes.map((scope) => (
          <OptionRow
            key={scope}
            role="radio"
            option={{
              label: t(`schedule.scopes.${scope}.label`),
              description: t(`schedule.scopes.${scope}.description`, {
                day: formatDay(request.startsAt),
              }),
            }}
            isSelected={scope === selectedScope}
            onPress={() => setSelectedScope(scope)}
          />
        ))}
      </View>
    </Sheet>
  )
}

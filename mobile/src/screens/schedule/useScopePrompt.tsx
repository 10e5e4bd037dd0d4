import { type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'

import type { EditScope } from '../../api/generated/types.gen'
import { type Confirmation, requestConfirmation } from '../../stores/confirmationStore'
import { type ScopeRequest, ScopeSheet } from './ScopeSheet'

interface ScopePromptRequest extends ScopeRequest {
  /** Shown with the consequence when there is only one scope. Without it, nothing is asked. */
  singleScopeDialog?: Pick<Confirmation, 'title' | 'cancelLabel'>
}

interface ScopePrompt {
  /** Resolves to null if the user backs out. */
  requestScope: (request: ScopePromptRequest) => Promise<EditScope | null>
  /** Render this anywhere on the screen. */
  scopeSheet: ReactNode
}

async function confirmSingleScope(request: ScopePromptRequest): Promise<EditScope | null> {
  const { singleScopeDialog, confirmLabel, isDestructive } = request
  const [scope] = request.scopes
  const message = request.describeConsequence?.(scope)
  if (!singleScopeDialog || !message) {
    return scope
  }
  const confirmation = { ...singleScopeDialog, message, confirmLabel, isDestructive }
  return (await requestConfirmation(confirmation)) ? scope : null
}

export function useScopePrompt(): ScopePrompt {
  const [scopeSheet, setScopeSheet] = useState<ReactNode>(null)

  async function requestScope(request: ScopePromptRequest): Promise<EditScope | null> {
    Keyboard.dismiss()
    if (request.scopes.length === 1) {
      return confirmSingleScope(request)
    }
    const scope = await new Promise<EditScope | null>((resolve) =>
      setScopeSheet(<ScopeSheet {...request} onAnswer={resolve} />),
    )
    setScopeSheet(null)
    return scope
  }

  return { requestScope, scopeSheet }
}

import { type PropsWithChildren, type Ref, use, useImperativeHandle, useRef } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { View } from 'react-native'

import { AppText } from '../AppText'
import { Icon } from '../Icon'
import { useVoiceOverAnnouncement } from '../useVoiceOverAnnouncement'
import { ScrollToFieldContext } from './FormScrollView'

/** The props of every form field. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>
  name: FieldPath<Values>
  label: string
  hint?: string
}

interface FieldFrameProps extends PropsWithChildren {
  label: string
  hint?: string
  error?: string
  /** Takes the field's `ref`: the form focuses its first invalid field, which scrolls it into view. */
  focusRef?: Ref<{ focus: () => void }>
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, focusRef, children }: FieldFrameProps) {
  const viewRef = useRef<View>(null)
  const scrollToField = use(ScrollToFieldContext)
  useVoiceOverAnnouncement(error && `${label}: ${error}`)
  useImperativeHandle(focusRef, () => ({
    focus: () => viewRef.current && scrollToField(viewRef.current),
  }))

  return (
    <View ref={viewRef} collapsable={false} className="gap-2">
      <AppText variant="rowTitle">{label}</AppText>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={18} isInline color="danger" />
          <AppText variant="secondary" color="danger" className="flex-1">
            {error}
          </AppText>
        </View>
      ) : null}
      {hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  )
}

import { createContext, type PropsWithChildren, useCallback, useRef } from 'react'
import { type ScrollView, View } from 'react-native'

import { GUTTER } from '../../theme/tokens'
import { KeyboardScrollView } from '../layouts/KeyboardScrollView'

/** Scrolls a field to the top of its form. */
export const ScrollToFieldContext = createContext<(field: View) => void>(() => {})

export function FormScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)

  const scrollToField = useCallback((field: View) => {
    if (contentRef.current) {
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - GUTTER }),
      )
    }
  }, [])

  return (
    <KeyboardScrollView ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} className="gap-3 p-4">
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardScrollView>
  )
}

import { type Ref, type RefObject, useEffect, useImperativeHandle, useRef } from 'react'
import { ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native'
import { KeyboardEvents } from 'react-native-keyboard-controller'

// Keeps the error or the character count under the input in view too.
const INPUT_CLEARANCE = 40

type KeyboardScrollViewProps = Omit<ScrollViewProps, 'onLayout'> & {
  ref?: Ref<ScrollView>
}

/** For use inside a `KeyboardAvoidingView`, which shrinks it but does not scroll to the input. */
export function KeyboardScrollView({ ref, onScroll, ...props }: KeyboardScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const viewportRef = useRef({ offset: 0, height: 0 })
  useImperativeHandle(ref, () => scrollViewRef.current!)

  useEffect(() => {
    function scrollToFocusedInput(): void {
      if (!contentRef.current) {
        return
      }
      // The measurement fails, and nothing scrolls, for an input on another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) => {
          const minimumOffset = y + height + INPUT_CLEARANCE - viewportRef.current.height
          if (viewportRef.current.offset < minimumOffset) {
            scrollViewRef.current?.scrollTo({ y: minimumOffset })
          }
        },
      )
    }
    const subscription = KeyboardEvents.addListener('keyboardDidShow', scrollToFocusedInput)
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height
      }}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y
        onScroll?.(event)
      }}
      {...props}
    />
  )
}

import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { type MeasureLayoutOnSuccessCallback, ScrollView, TextInput } from 'react-native'
import { KeyboardEvents } from 'react-native-keyboard-controller'

import { KeyboardScrollView } from '../../src/components/layouts/KeyboardScrollView'

/** Shows the keyboard over a viewport 300 high, with a focused input 50 high at `inputY`. */
function showKeyboard({ inputY, scrollOffset }: { inputY: number; scrollOffset: number }) {
  const ref = createRef<ScrollView>()
  render(<KeyboardScrollView ref={ref} />)
  const scrollView = screen.UNSAFE_getByType(ScrollView)
  scrollView.props.innerViewRef.current = {}
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } })
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollOffset } } })
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_: unknown, onSuccess: MeasureLayoutOnSuccessCallback) =>
      onSuccess(0, inputY, 358, 50),
  } as never)
  jest.mocked(KeyboardEvents.addListener).mock.lastCall?.[1]({} as never)
  return ref.current?.scrollTo
}

beforeEach(() => jest.clearAllMocks())

test('an input under the keyboard scrolls into view', () => {
  expect(showKeyboard({ inputY: 500, scrollOffset: 0 })).toHaveBeenCalledWith({ y: 290 })
})

test('an input that is in view does not scroll', () => {
  expect(showKeyboard({ inputY: 500, scrollOffset: 400 })).not.toHaveBeenCalled()
})

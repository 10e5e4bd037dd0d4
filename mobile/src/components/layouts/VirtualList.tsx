import { FlashList } from '@shopify/flash-list'
import { type ComponentProps, useLayoutEffect, useRef } from 'react'
import { View, type ViewProps } from 'react-native'

/** FlashList throws on a layout event that arrives after its row was removed. */
function Cell({ onLayout, index: _index, ...props }: ViewProps & { index: number }) {
  const onLayoutRef = useRef(onLayout)
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = undefined
    }
  }, [onLayout])
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />
}

/** Every long list. By default a row that is added at the top pushes the others down. */
export function VirtualList<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  )
}

import { useRef } from 'react'
import { Platform, View } from 'react-native'

import { useIsNarrow } from '../../theme/fontScale'
import type { IconName } from '../Icon'
import { IconTile } from '../IconTile'
import { ListRow } from '../ListRow'
import { Sheet } from './Sheet'

export interface SheetAction {
  label: string
  description?: string
  icon: IconName
  isDestructive?: boolean
  onPress: () => void
}

interface ActionSheetProps {
  isVisible: boolean
  title: string
  subtitle?: string
  /** Falsy entries are left out, so an action can depend on a condition. */
  actions: (SheetAction | false | null | undefined)[]
  onClose: () => void
}

/** Keep it mounted while it closes: on iOS the chosen action runs after that. */
export function ActionSheet({ actions, onClose, ...sheet }: ActionSheetProps) {
  const isNarrow = useIsNarrow()
  const chosenActionRef = useRef<SheetAction>(undefined)

  function runChosenAction(): void {
    chosenActionRef.current?.onPress()
    chosenActionRef.current = undefined
  }

  function chooseAction(action: SheetAction): void {
    chosenActionRef.current = action
    onClose()
    // iOS cannot present a picker or a dialog until the sheet has gone.
    if (Platform.OS !== 'ios') {
      runChosenAction()
    }
  }

  return (
    <Sheet {...sheet} onClose={onClose} onDismiss={runChosenAction}>
      <View className="-mx-4">
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                titleColor={action.isDestructive ? 'danger' : 'default'}
                leading={
                  !isNarrow && (
                    <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'info'} />
                  )
                }
                hasChevron={false}
                onPress={() => chooseAction(action)}
              />
            ),
        )}
      </View>
    </Sheet>
  )
}

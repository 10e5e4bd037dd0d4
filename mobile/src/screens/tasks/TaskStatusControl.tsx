import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TaskRead, TaskStatus } from '../../api/generated/types.gen'
import { zTaskStatus } from '../../api/generated/zod.gen'
import { Badge } from '../../components/Badge'
import { SegmentedControl } from '../../components/SegmentedControl'
import { useMoveTask } from '../../hooks/tasks/tasks'
import { useIsOnline } from '../../stores/connectivityStore'

/** Moves a task without dragging. Offline it only names the column. */
export function TaskStatusControl({ task }: { task: TaskRead }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const moveTask = useMoveTask()
  const status = moveTask.pendingVariables?.body.status ?? task.status

  function changeStatus(newStatus: TaskStatus): void {
    if (newStatus !== status) {
      void moveTask.perform({ path: { task_id: task.id }, body: { status: newStatus } })
    }
  }

  if (!isOnline) {
    return (
      <View className="flex-row px-1">
        <Badge label={t(`tasks.statuses.${task.status}`)} tone="info" icon="albums" />
      </View>
    )
  }
  return (
    <SegmentedControl
      segments={zTaskStatus.options.map((value) => ({
        value,
        label: t(`tasks.statuses.${value}`),
      }))}
      value={status}
      onChange={changeStatus}
    />
  )
}

import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { ChecklistItemRead, TaskRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { RowGroup } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { ProgressBar } from '../../components/ProgressBar'
import { Section } from '../../components/Section'
import { useUpdateChecklistItem } from '../../hooks/tasks/tasks'
import { useIsOnline } from '../../stores/connectivityStore'
import { countChecklistItems } from './taskText'

export function TaskChecklist({ task }: { task: TaskRead }) {
  const { t } = useTranslation()
  const counts = countChecklistItems(task)
  const summary = t('tasks.checklistDone', counts)
  return (
    <Section title={t('tasks.checklist')}>
      <RowGroup>
        <View className="flex-row items-center gap-3 p-4">
          <View className="flex-1">
            <ProgressBar
              fraction={counts.doneCount / counts.totalCount}
              accessibilityLabel={t('tasks.checklist')}
            />
          </View>
          <AppText variant="secondary">{summary}</AppText>
        </View>
        {task.checklist.map((item) => (
          <ChecklistRow key={item.id} taskId={task.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  )
}

function ChecklistRow({ taskId, item }: { taskId: string; item: ChecklistItemRead }) {
  const isOnline = useIsOnline()
  const updateItem = useUpdateChecklistItem(item.id)
  const isDone = updateItem.pendingVariables?.body.isDone ?? item.isDone
  return (
    <Pressable
      role="checkbox"
      aria-checked={isDone}
      disabled={!isOnline}
      onPress={() =>
        updateItem.perform({
          path: { task_id: taskId, item_id: item.id },
          body: { isDone: !isDone },
        })
      }
      className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:opacity-60"
    >
      <Icon
        name={isDone ? 'checkbox' : 'square-outline'}
        size={28}
        color={isDone && isOnline ? 'link' : 'outline'}
      />
      <AppText color={isDone ? 'secondary' : 'default'} className="flex-1">
        {item.text}
      </AppText>
    </Pressable>
  )
}

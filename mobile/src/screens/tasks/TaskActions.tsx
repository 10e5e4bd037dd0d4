import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { TaskRead } from '../../api/generated/types.gen'
import { IconButton } from '../../components/IconButton'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { useDeleteTask, useMoveTask } from '../../hooks/tasks/tasks'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'

/** The app bar's buttons on a task. */
export function TaskActions({ task }: { task: TaskRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const moveTask = useMoveTask()
  const deleteTask = useDeleteTask(() => navigation.isFocused() && navigation.goBack())
  const path = { task_id: task.id }

  async function moveToTop(): Promise<void> {
    if (await moveTask.perform({ path, body: { status: task.status } })) {
      showSuccessToast(t('tasks.movedToTop'))
    }
  }

  async function confirmDelete(): Promise<void> {
    const endsSeries = task.repeatRule !== 'none' && task.status !== 'done'
    const isConfirmed = await requestConfirmation({
      title: t('tasks.deleteTitle'),
      message: t(endsSeries ? 'tasks.deleteRepeatingMessage' : 'tasks.deleteMessage', {
        title: task.title,
      }),
      confirmLabel: t('tasks.delete'),
      isDestructive: true,
    })
    if (isConfirmed) {
      await deleteTask.perform({ path })
    }
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        accessibilityLabel={t('common.edit')}
        requiresConnection
        onPress={() => navigation.navigate('TaskForm', { taskId: task.id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('common.moreOptions')}
        requiresConnection
        isBusy={deleteTask.isPending || moveTask.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title={task.title}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            label: t('tasks.moveToTop', { status: t(`tasks.statuses.${task.status}`) }),
            icon: 'arrow-up',
            onPress: moveToTop,
          },
          task.canDelete && {
            label: t('tasks.delete'),
            icon: 'trash',
            isDestructive: true,
            onPress: confirmDelete,
          },
        ]}
      />
    </>
  )
}

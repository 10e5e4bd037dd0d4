import { useTranslation } from 'react-i18next'

import type { TaskRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Badge } from '../../components/Badge'
import { Card } from '../../components/Card'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { Notice } from '../../components/Notice'
import { getVisibleData } from '../../components/states/QueryView'
import { useTask } from '../../hooks/tasks/tasks'
import type { ScreenProps } from '../../navigation/types'
import { joinDetails } from '../../utils/text'
import { formatDate, formatDateTime } from '../../utils/wallTime'
import { TaskActions } from './TaskActions'
import { TaskChecklist } from './TaskChecklist'
import { TaskFacts } from './TaskFacts'
import { TaskStatusControl } from './TaskStatusControl'
import { buildDueBadge } from './taskText'

export function TaskScreen({ route }: ScreenProps<'Task'>) {
  const { t } = useTranslation()
  const query = useTask(route.params.taskId)
  const visibleTask = getVisibleData(query)
  return (
    <DetailScaffold
      title={t('tasks.task')}
      query={query}
      actions={visibleTask && <TaskActions task={visibleTask} />}
    >
      {(task) => (
        <>
          <TaskSummary task={task} />
          <TaskStatusControl task={task} />
          {task.completedAt && (
            <Notice
              tone="success"
              message={joinDetails(
                task.completedBy
                  ? t('tasks.finishedBy', { name: task.completedBy.name })
                  : t('tasks.finished'),
                formatDateTime(task.completedAt),
              )}
            />
          )}
          {task.checklist.length > 0 && <TaskChecklist task={task} />}
          <TaskFacts task={task} />
          <AppText variant="secondary" className="px-1 text-center">
            {task.createdBy
              ? t('tasks.addedBy', { name: task.createdBy.name, date: formatDate(task.createdAt) })
              : t('tasks.addedOn', { date: formatDate(task.createdAt) })}
          </AppText>
        </>
      )}
    </DetailScaffold>
  )
}

function TaskSummary({ task }: { task: TaskRead }) {
  const dueBadge = buildDueBadge(task)
  return (
    <Card className="items-start gap-2">
      <AppText role="heading" variant="heroTitle" className="max-w-full">
        {task.title}
      </AppText>
      {dueBadge?.tone === 'danger' && <Badge {...dueBadge} />}
      {task.details !== '' && (
        <AppText selectable className="max-w-full">
          {task.details}
        </AppText>
      )}
    </Card>
  )
}

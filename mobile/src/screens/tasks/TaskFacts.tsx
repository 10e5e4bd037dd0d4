import { useTranslation } from 'react-i18next'

import type { TaskRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { formatDay, formatTime } from '../../utils/wallTime'

export function TaskFacts({ task }: { task: TaskRead }) {
  const { t } = useTranslation()
  return (
    <RowGroup>
      <ListRow
        leading={
          task.assignee ? (
            <Avatar person={task.assignee} size={40} />
          ) : (
            <IconTile icon="person" tone="neutral" />
          )
        }
        title={
          task.assignee
            ? t('tasks.assignedTo', { name: task.assignee.name })
            : t('tasks.unassigned')
        }
      />
      {task.dueAt && (
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={t('tasks.dueOn', { date: `${formatDay(task.dueAt)}, ${formatTime(task.dueAt)}` })}
        />
      )}
      {task.repeatRule !== 'none' && (
        <ListRow
          leading={<IconTile icon="repeat" />}
          title={t(`tasks.repeatDetails.${task.repeatRule}`)}
        />
      )}
      {task.campusName && (
        <ListRow leading={<IconTile icon="location" />} title={task.campusName} />
      )}
    </RowGroup>
  )
}

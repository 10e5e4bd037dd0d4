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
        title={task.assignee?.name ?? t('tasks.nobody')}
        subtitle={t('tasks.assignee')}
      />
      {task.dueAt && (
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={`${formatDay(task.dueAt)}, ${formatTime(task.dueAt)}`}
          subtitle={t('tasks.due')}
        />
      )}
      {task.repeatRule !== 'none' && (
        <ListRow
          leading={<IconTile icon="repeat" />}
          title={t(`tasks.repeatRules.${task.repeatRule}`)}
          subtitle={t('tasks.repeat')}
        />
      )}
      {task.campusName && (
        <ListRow
          leading={<IconTile icon="location" />}
          title={task.campusName}
          subtitle={t('common.campus')}
        />
      )}
    </RowGroup>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { HomeRead, TaskRead } from '../../api/generated/types.gen'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { usePrefetchTaskBoard } from '../../hooks/tasks/board'
import { joinDetails } from '../../utils/text'
import { buildDueBadge, countChecklistItems } from './taskText'

export function MyTasksSection({ home }: { home: HomeRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  usePrefetchTaskBoard()
  return (
    <Section
      title={t('tasks.myTasks')}
      action={{ label: t('tasks.board'), onPress: () => navigate('MainTabs', { screen: 'Tasks' }) }}
    >
      <RowGroup>
        {home.openTasks.length === 0 && (
          <ListRow
            leading={<IconTile icon="checkbox-outline" tone="neutral" />}
            title={t('tasks.noOwnTasksTitle')}
            subtitle={t('tasks.noOwnTasksMessage')}
          />
        )}
        {home.openTasks.map((task) => (
          <OwnTaskRow key={task.id} task={task} />
        ))}
      </RowGroup>
    </Section>
  )
}

function OwnTaskRow({ task }: { task: TaskRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const badge = buildDueBadge(task)
  const isUrgent = badge?.tone === 'danger'
  const dueText = badge && (isUrgent ? badge.label : t('tasks.dueOn', { date: badge.label }))
  return (
    <ListRow
      leading={
        isUrgent ? <IconTile icon="time" tone="danger" /> : <IconTile icon="checkbox-outline" />
      }
      title={task.title}
      subtitle={joinDetails(
        dueText ?? t('tasks.noDueDate'),
        task.checklist.length > 0 && t('tasks.checklistDone', countChecklistItems(task)),
      )}
      onPress={() => navigate('Task', { taskId: task.id })}
    />
  )
}

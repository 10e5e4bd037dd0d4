import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TaskRead } from '../../../api/generated/types.gen'
import { AppText } from '../../../components/AppText'
import { Avatar } from '../../../components/Avatar'
import { Badge } from '../../../components/Badge'
import { joinDetails } from '../../../utils/text'
import { buildDueBadge, countChecklistItems } from '../taskText'

export function CardContent({ task }: { task: TaskRead }) {
  const { t } = useTranslation()
  const dueBadge = buildDueBadge(task)
  const hasChecklist = task.checklist.length > 0
  const subtitle = joinDetails(
    task.campusName,
    task.repeatRule !== 'none' && t(`tasks.repeatDetails.${task.repeatRule}`),
  )
  return (
    <View className="gap-0.5">
      <AppText variant="rowTitle" numberOfLines={3}>
        {task.title}
      </AppText>
      {subtitle !== '' && (
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
      {(dueBadge || hasChecklist || task.assignee) && (
        <View className="-mb-1 flex-row items-end gap-2 pt-1.5">
          <View className="min-h-[30px] flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
            {dueBadge && <Badge {...dueBadge} />}
            {hasChecklist && (
              <AppText variant="secondary">
                {t('tasks.checklistCount', countChecklistItems(task))}
              </AppText>
            )}
          </View>
          {task.assignee && (
            <View
              role="img"
              accessible
              aria-label={t('tasks.assignedTo', { name: task.assignee.name })}
            >
              <Avatar person={task.assignee} size={30} />
            </View>
          )}
        </View>
      )}
    </View>
  )
}

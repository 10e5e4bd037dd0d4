import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { TaskRead } from '../../api/generated/types.gen'
import { zTaskRepeatRule } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import { DateTimeField } from '../../components/forms/DateTimeField'
import { SelectField } from '../../components/forms/SelectField'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useCampusOptions } from '../../hooks/campuses'
import { useCreateTask, useTask, useUpdateTask } from '../../hooks/tasks/tasks'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { pickChangedFields } from '../../utils/changedFields'
import { showSuccessToast } from '../../utils/toasts'
import { ChecklistField } from './ChecklistField'
import {
  buildNewTaskValues,
  buildTaskBody,
  buildTaskValues,
  MAX_DETAILS_LENGTH,
  taskFormSchema,
  type TaskFormValues,
} from './taskForm'
import { useAssigneeOptions } from './useAssigneeOptions'

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { taskId, campusId, assigneeId } = route.params ?? {}
  return taskId ? (
    <SavedTaskForm taskId={taskId} />
  ) : (
    <TaskForm values={buildNewTaskValues(campusId, assigneeId)} />
  )
}

function SavedTaskForm({ taskId }: { taskId: string }) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('tasks.form.editTitle')} query={useTask(taskId)}>
      {(task) => <TaskForm task={task} values={buildTaskValues(task)} />}
    </QueryGate>
  )
}

function TaskForm({ task, values }: { task?: TaskRead; values: TaskFormValues }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const newTaskId = useNewRecordId()
  const createTask = useCreateTask()
  const updateTask = useUpdateTask()
  // Fixed at opening, so that saving does not undo what a teammate has changed since.
  const [initialValues] = useState(values)
  const form = useAppForm(taskFormSchema, initialValues)
  const dueDate = useWatch({ control: form.control, name: 'dueDate' })
  const assigneeOptions = useAssigneeOptions(task?.assignee)
  const campusOptions = useCampusOptions([initialValues.campusId])

  async function saveTask(savedValues: TaskFormValues): Promise<void> {
    const body = buildTaskBody(savedValues)
    if (task) {
      const changedFields = pickChangedFields(body, buildTaskBody(initialValues))
      await updateTask.submit({ path: { task_id: task.id }, body: changedFields })
    } else {
      // After a lost response the server returns the first attempt's task, without later edits.
      const createdTask = await createTask.submit({ body: { ...body, id: newTaskId } })
      const changedFields = pickChangedFields(body, buildTaskBody(buildTaskValues(createdTask)))
      if (Object.keys(changedFields).length > 0) {
        await updateTask.submit({ path: { task_id: newTaskId }, body: changedFields })
      }
      showSuccessToast(t('tasks.form.added'))
    }
    navigation.goBack()
  }

  return (
    <FormScaffold
      title={t(task ? 'tasks.form.editTitle' : 'tasks.form.newTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveTask}
    >
      <Card className="gap-5">
        <TextField control={form.control} name="title" label={t('tasks.form.title')} />
        <TextField
          control={form.control}
          name="details"
          label={t('tasks.form.details')}
          characterLimit={MAX_DETAILS_LENGTH}
          multiline
        />
      </Card>
      <Card className="gap-5">
        <SelectField
          control={form.control}
          name="assigneeId"
          label={t('tasks.assignee')}
          options={[{ value: null, label: t('tasks.nobody') }, ...assigneeOptions]}
        />
        <SelectField
          control={form.control}
          name="campusId"
          label={t('common.campus')}
          options={[{ value: null, label: t('tasks.anyCampus') }, ...campusOptions]}
        />
        <DateTimeField
          control={form.control}
          name="dueDate"
          label={t('tasks.form.dueDate')}
          mode="date"
          isClearable
        />
        {dueDate && (
          <DateTimeField
            control={form.control}
            name="dueTime"
            label={t('tasks.form.dueTime')}
            mode="time"
          />
        )}
        <ChoiceField
          control={form.control}
          name="repeatRule"
          label={t('tasks.repeat')}
          hint={t('tasks.form.repeatHint')}
          options={zTaskRepeatRule.options.map((value) => ({
            value,
            label: t(`tasks.repeatRules.${value}`),
          }))}
        />
      </Card>
      <ChecklistField control={form.control} />
    </FormScaffold>
  )
}

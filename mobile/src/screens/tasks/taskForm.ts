import * as z from 'zod'

import type { TaskRead } from '../../api/generated/types.gen'
import { zChecklistItemWrite, zTaskCreate } from '../../api/generated/zod.gen'
import { formatWallTime, toRequestDate, toRequestTime } from '../../utils/wallTime'

export const MAX_CHECKLIST_LENGTH = 50
export const MAX_DETAILS_LENGTH = 5000

// Only its time of day is used. With the current time, a task due today would start overdue.
const DEFAULT_DUE_TIME = '2000-01-01T18:00:00'

const itemText = z
  .string()
  .trim()
  .pipe(zChecklistItemWrite.shape.text.or(z.literal('')))

export const taskFormSchema = zTaskCreate.omit({ id: true, dueAt: true }).extend({
  dueDate: z.string().nullable(),
  dueTime: z.string(),
  checklist: z.array(zChecklistItemWrite.extend({ text: itemText })),
})

export type TaskFormValues = z.output<typeof taskFormSchema>

export function buildNewTaskValues(campusId?: string, assigneeId?: string): TaskFormValues {
  return {
    title: '',
    details: '',
    checklist: [],
    campusId: campusId ?? null,
    assigneeId: assigneeId ?? null,
    dueDate: null,
    dueTime: DEFAULT_DUE_TIME,
    repeatRule: 'none',
  }
}

export function buildTaskValues(task: TaskRead): TaskFormValues {
  return {
    title: task.title,
    details: task.details,
    checklist: task.checklist.map(({ id, text }) => ({ id, text })),
    campusId: task.campusId,
    assigneeId: task.assignee?.id ?? null,
    dueDate: task.dueAt && toRequestDate(task.dueAt),
    dueTime: task.dueAt ? toRequestTime(task.dueAt) : DEFAULT_DUE_TIME,
    repeatRule: task.repeatRule,
  }
}

/** A checklist item that was left blank is dropped, not refused. */
export function buildTaskBody({ dueDate, dueTime, checklist, ...fields }: TaskFormValues) {
  return {
    ...fields,
    checklist: checklist.filter(({ text }) => text !== ''),
    dueAt: dueDate && `${dueDate}T${formatWallTime(dueTime, 'HH:mm:00')}`,
  }
}

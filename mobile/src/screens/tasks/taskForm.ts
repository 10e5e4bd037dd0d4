import * as z from 'zod'

import type { TaskRead } from '../../api/generated/types.gen'
import { zChecklistItemWrite, zTaskCreate } from '../../api/generated/zod.gen'
import { toRequestTime } from '../../utils/wallTime'

export const MAX_CHECKLIST_LENGTH = 50
export const MAX_DETAILS_LENGTH = 5000

const itemText = z
  .string()
  .trim()
  .pipe(zChecklistItemWrite.shape.text.or(z.literal('')))

export const taskFormSchema = zTaskCreate.omit({ id: true }).extend({
  // An item that was left blank is dropped, not refused.
  checklist: z
    .array(zChecklistItemWrite.extend({ text: itemText }))
    .transform((items) => items.filter(({ text }) => text !== '')),
})

export type TaskFormInput = z.input<typeof taskFormSchema>
export type TaskFormValues = z.output<typeof taskFormSchema>

export function buildNewTaskValues(campusId?: string, assigneeId?: string): TaskFormValues {
  return {
    title: '',
    details: '',
    checklist: [],
    campusId: campusId ?? null,
    assigneeId: assigneeId ?? null,
    dueAt: null,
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
    dueAt: task.dueAt && toRequestTime(task.dueAt),
    repeatRule: task.repeatRule,
  }
}

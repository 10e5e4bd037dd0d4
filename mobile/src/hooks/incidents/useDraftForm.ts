import { t } from 'i18next'
import { useEffect, useEffectEvent, useState } from 'react'
import { useWatch } from 'react-hook-form'
import * as z from 'zod'

import { zIncidentContent } from '../../api/generated/zod.gen'
import type { Draft } from '../../services/incidents/draft'
import { saveDraft } from '../../services/incidents/draftActions'
import { useAppForm } from '../useAppForm'
import { useAppServices } from '../useAppServices'
import { useFormDefaults, useLinkableShifts } from './formDefaults'

export const MIN_NARRATIVE_LENGTH = 20

const { shape } = zIncidentContent

/** What submitting requires. A draft is stored whatever it holds. */
export const REPORT_SCHEMA = z.object({
  title: shape.title.unwrap().unwrap(),
  occurredAt: shape.occurredAt.unwrap().refine(Boolean),
  campusId: shape.campusId.unwrap().refine(Boolean),
  shiftId: shape.shiftId.unwrap(),
  category: shape.category.unwrap().refine(Boolean),
  severity: shape.severity.unwrap().refine(Boolean),
  location: shape.location.unwrap().unwrap(),
  narrative: shape.narrative
    .unwrap()
    .unwrap()
    // The server counts code points.
    .refine((text) => Array.from(text).length >= MIN_NARRATIVE_LENGTH, {
      error: () => t('forms.tooSmall.text', { count: MIN_NARRATIVE_LENGTH }),
    }),
  peopleInvolved: shape.peopleInvolved.unwrap().unwrap(),
})

export interface DraftFormOptions {
  /** Stores the draft when the form opens, instead of at its first change. */
  savesAtOnce: boolean
  /** Replaces an untouched campus and shift with the server's defaults once they arrive. */
  followsDefaults: boolean
}

/** A form that stores `draft` on the phone at each change. */
export function useDraftForm(draft: Draft, { savesAtOnce, followsDefaults }: DraftFormOptions) {
  const services = useAppServices()
  const form = useAppForm(REPORT_SCHEMA, draft.fields)
  const occurredAt = useWatch({ control: form.control, name: 'occurredAt' })
  const shifts = useLinkableShifts(occurredAt, draft.shift)
  const { data: defaults, isFetchedAfterMount, isSuccess } = useFormDefaults()
  const freshDefaults = isFetchedAfterMount && isSuccess ? defaults : undefined
  const [hasSaveFailed, setHasSaveFailed] = useState(false)

  function saveForm(): Promise<void> {
    const fields = { ...form.getValues() }
    const shift = shifts.find(({ id }) => id === fields.shiftId) ?? null
    return saveDraft(services, { ...draft, fields, shift }).then(
      () => setHasSaveFailed(false),
      (error: unknown) => {
        setHasSaveFailed(true)
        throw error
      },
    )
  }

  const saveChange = useEffectEvent(() => {
    saveForm().catch(services.device.crashReporter.reportError)
  })

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Other updates are not the user's, and must not create an empty draft.
        callback: ({ type }) => type === 'change' && saveChange(),
      }),
    [form],
  )

  useEffect(() => {
    if (savesAtOnce) {
      saveChange()
    }
  }, [savesAtOnce])

  useEffect(() => {
    if (followsDefaults && freshDefaults) {
      form.setValue('campusId', freshDefaults.campusId)
      form.setValue('shiftId', freshDefaults.shiftId)
    }
  }, [followsDefaults, form, freshDefaults])

  return { form, shifts, saveForm, hasSaveFailed }
}

export type DraftForm = ReturnType<typeof useDraftForm>['form']

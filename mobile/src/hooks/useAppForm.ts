import { toNestErrors } from '@hookform/resolvers'
import { randomUUID } from 'expo-crypto'
import { t } from 'i18next'
import { useState } from 'react'
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form'
import type * as z from 'zod'

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === undefined || issue.input === null) {
    return t('forms.required')
  }
  if (issue.code === 'too_small') {
    return t(`forms.tooSmall.${getUnit(issue.origin)}`, { count: Number(issue.minimum) })
  }
  if (issue.code === 'too_big') {
    return t(`forms.tooBig.${getUnit(issue.origin)}`, { count: Number(issue.maximum) })
  }
  const isEmail = issue.code === 'invalid_format' && issue.format === 'email'
  return t(isEmail ? 'forms.invalidEmail' : 'forms.invalid')
}

function getUnit(origin: string): 'text' | 'list' | 'number' {
  return origin === 'string' ? 'text' : origin === 'array' ? 'list' : 'number'
}

function trimStrings<Values extends FieldValues>(values: Values): Values {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'string' ? value.trim() : value,
  ])
  return Object.fromEntries(entries)
}

// Metro resolves `@hookform/resolvers/zod` to CommonJS, which bundles react-hook-form a second time.
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema.safeParseAsync(trimStrings(values), { error: describeIssue })
    if (result.success) {
      return { values: result.data, errors: {} }
    }
    const errorsByPath: Record<string, FieldError> = {}
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message }
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) }
  }
}

/** A form that trims text as the server does. Build `schema` from `api/generated/zod.gen`. */
export function useAppForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ defaultValues, resolver: createResolver(schema) })
}

/**
 * A form that sends all of a record's fields. It may open on a cached copy, so the fields that the
 * user has not edited follow `savedValues`, and saving cannot undo another person's change to them.
 */
export function useRecordForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  savedValues: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: createResolver(schema),
  })
}

/** The id of the record that a form creates. It outlives a retry, so the server creates one. */
export function useNewRecordId(): string {
  const [id] = useState(() => randomUUID())
  return id
}

import { t } from 'i18next'
import * as z from 'zod'

import { zAccoladeUpdate } from '../../api/generated/zod.gen'

/** The form keeps the typed months while `hasExpiry` is off, and outputs null for them. */
export const accoladeSchema = zAccoladeUpdate
  .pick({ name: true })
  .extend({ hasExpiry: z.boolean(), months: z.string() })
  .refine(
    ({ hasExpiry, months }) =>
      !hasExpiry || zAccoladeUpdate.shape.expiresMonths.safeParse(Number(months)).success,
    { path: ['months'], error: () => t('accolades.form.monthsInvalid') },
  )
  .transform(({ name, hasExpiry, months }) => ({
    name,
    expiresMonths: hasExpiry ? Number(months) : null,
  }))

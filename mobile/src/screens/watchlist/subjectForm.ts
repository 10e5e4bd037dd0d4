import * as z from 'zod'

import { zSubjectCreate } from '../../api/generated/zod.gen'
import type { PendingPhoto } from '../../hooks/watchlist/usePhotoUploads'

export const MAX_PHOTO_COUNT = 10
export const MAX_DESCRIPTION_LENGTH = 5000

export const subjectFormSchema = zSubjectCreate
  .pick({ alias: true, description: true, riskLevel: true })
  .extend({
    addedPhotos: z.array(z.custom<PendingPhoto>()),
    removedPhotoIds: z.array(z.string()),
  })

export type SubjectFormInput = z.input<typeof subjectFormSchema>
export type SubjectFormValues = z.output<typeof subjectFormSchema>

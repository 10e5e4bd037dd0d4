import { t } from 'i18next'
import * as z from 'zod'

import type { ResourceCreate, ResourceKind, ResourceRead } from '../../api/generated/types.gen'
import {
  zResourceCreate,
  zResourceLinkContent,
  zResourceSopContent,
} from '../../api/generated/zod.gen'
import { isWebUrl } from '../../utils/webLinks'

export interface ResourceFormValues {
  title: string
  folder: string
  /** The SOP's text, the link's URL or the file's media id, depending on the kind. */
  content: string
  isPinned: boolean
  requiresRetraining: boolean
}

export const MAX_SOP_LENGTH = zResourceSopContent.shape.body.maxLength ?? undefined

function buildContentSchema(kind: ResourceKind): z.ZodType<string, string> {
  if (kind === 'sop') {
    return zResourceSopContent.shape.body
  }
  if (kind === 'link') {
    return z
      .string()
      .refine(isWebUrl, t('resources.invalidUrl'))
      .pipe(zResourceLinkContent.shape.url)
  }
  return z.uuid(t('resources.fileRequired'))
}

export function buildResourceSchema(
  kind: ResourceKind,
): z.ZodType<ResourceFormValues, ResourceFormValues> {
  return zResourceCreate.pick({ title: true, folder: true }).extend({
    content: buildContentSchema(kind),
    isPinned: z.boolean(),
    requiresRetraining: z.boolean(),
  })
}

export function buildContent(kind: ResourceKind, content: string): ResourceCreate['content'] {
  if (kind === 'sop') {
    return { kind, body: content }
  }
  return kind === 'link' ? { kind, url: content } : { kind, mediaId: content }
}

export function getFormValues(resource: ResourceRead): ResourceFormValues {
  const { title, folder, isPinned, body, url, file } = resource
  const content = body ?? url ?? file?.mediaId ?? ''
  return { title, folder, content: content.trim(), isPinned, requiresRetraining: false }
}

import { CodedError } from '../api/errors'
import { uploadMedia } from '../api/generated/sdk.gen'
import type { MediaPurpose, MediaRead } from '../api/generated/types.gen'
import type { FileStore } from '../device/fileStore'

// An upload may take any time on a weak signal, so only a lack of progress ends it.
const STALL_TIMEOUT_MS = 60_000

export interface Upload {
  /** Client-generated. A retry with the same id stores nothing twice. */
  mediaId: string
  purpose: MediaPurpose
  uri: string
  signal?: AbortSignal
  /** `fraction` is from 0 to 1. */
  reportProgress?: (fraction: number) => void
}

export async function uploadFile(fileStore: FileStore, upload: Upload): Promise<MediaRead> {
  const file = await fileStore.createFormPart(upload.uri)
  const controller = new AbortController()
  const abortRequest = () => controller.abort()
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS)
  upload.signal?.addEventListener('abort', abortRequest)
  if (upload.signal?.aborted) {
    abortRequest()
  }
  try {
    const { data } = await uploadMedia({
      query: { mediaId: upload.mediaId, purpose: upload.purpose },
      body: { file },
      ...MULTIPART_OPTIONS,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress }) => {
        clearTimeout(stallTimer)
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS)
        upload.reportProgress?.(progress ?? 0)
      },
    })
    return data
  } catch (error) {
    const hasStalled = controller.signal.aborted && !upload.signal?.aborted
    throw hasStalled ? new CodedError('unreachable') : error
  } finally {
    clearTimeout(stallTimer)
    upload.signal?.removeEventListener('abort', abortRequest)
  }
}

/** Spread into a multipart request: the generated serializer turns a native file part into JSON. */
export const MULTIPART_OPTIONS = {
  headers: { 'Content-Type': 'multipart/form-data' },
  bodySerializer(body: unknown): FormData {
    const formData = new FormData()
    for (const [name, value] of Object.entries(body as Record<string, string | Blob | undefined>)) {
      if (value !== undefined) {
        formData.append(name, value)
      }
    }
    return formData
  },
}

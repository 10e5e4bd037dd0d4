import { CodedError } from '../../api/errors'
import { confirmRosterImport, previewRosterImport } from '../../api/generated/sdk.gen'
import type {
  RosterImportOptions,
  RosterImportRead,
  RosterPreviewRead,
} from '../../api/generated/types.gen'
import type { PickedDocument } from '../../device/documentPicker'
import type { FileStore } from '../../device/fileStore'
import { MULTIPART_OPTIONS } from '../uploads'

const MAX_FILE_BYTES = 2 * 1024 * 1024
// Covers the largest file on a weak signal, and the seconds that saving 5,000 rows takes.
const IMPORT_TIMEOUT_MS = 120_000

export type RosterSource = { file: PickedDocument } | { text: string }

export async function previewRoster(
  fileStore: FileStore,
  source: RosterSource,
  options: RosterImportOptions,
  signal: AbortSignal,
): Promise<RosterPreviewRead> {
  const request = await buildRequest(fileStore, source, options)
  return (await previewRosterImport({ ...request, signal })).data
}

export async function confirmRoster(
  fileStore: FileStore,
  source: RosterSource,
  options: RosterImportOptions,
): Promise<RosterImportRead> {
  return (await confirmRosterImport(await buildRequest(fileStore, source, options))).data
}

async function buildRequest(
  fileStore: FileStore,
  source: RosterSource,
  options: RosterImportOptions,
) {
  if ('file' in source && (source.file.byteCount ?? 0) > MAX_FILE_BYTES) {
    throw new CodedError('too_large')
  }
  const content =
    'file' in source ? { file: await fileStore.createFormPart(source.file.uri) } : source
  return {
    ...MULTIPART_OPTIONS,
    body: { ...content, options: JSON.stringify(options) },
    timeout: IMPORT_TIMEOUT_MS,
  }
}

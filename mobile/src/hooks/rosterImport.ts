import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useEffect, useId, useState } from 'react'

import type { RosterImportOptions, Topic } from '../api/generated/types.gen'
import { confirmRoster, previewRoster, type RosterSource } from '../services/rosterImport/requests'
import { showErrorToast } from '../utils/toasts'
import { useApiMutation } from './useApiMutation'
import { useAppServices } from './useAppServices'

// Android's file providers report a CSV file as any of the first three.
const ROSTER_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
]
// A new accolade or campus changes how the same rows are read.
const PREVIEW_TOPICS: Topic[] = ['accolades', 'campuses']

/** The roster being imported. A picked file's copy is deleted once it is no longer the source. */
export function useRosterSource() {
  const { documentPicker, fileStore } = useAppServices().device
  const [source, setSource] = useState<RosterSource | null>(null)

  useEffect(() => {
    if (source && 'file' in source) {
      return () => fileStore.deleteFile(source.file.uri)
    }
  }, [fileStore, source])

  async function pickFile(): Promise<void> {
    try {
      const file = await documentPicker.pickDocument(ROSTER_MIME_TYPES)
      setSource(file && { file })
    } catch (error) {
      showErrorToast(error)
    }
  }

  return { source, setSource, pickFile }
}

/** `source` must not change while the caller is mounted: it is too large for the query key. */
export function useRosterPreview(source: RosterSource, options: RosterImportOptions) {
  const { fileStore } = useAppServices().device
  const sourceId = useId()
  return useQuery({
    queryKey: [{ sourceId, options, tags: PREVIEW_TOPICS }],
    queryFn: ({ signal }) => previewRoster(fileStore, source, options, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  })
}

export function useConfirmRoster(source: RosterSource) {
  const { fileStore } = useAppServices().device
  return useApiMutation(
    { mutationFn: (options: RosterImportOptions) => confirmRoster(fileStore, source, options) },
    ['members'],
  )
}

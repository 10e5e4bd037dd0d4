import { randomUUID } from 'expo-crypto'
import { useEffect, useRef, useState } from 'react'

import { CodedError } from '../../api/errors'
import { useDeviceServices } from '../../device/DeviceServices'
import type { PickedDocument } from '../../device/documentPicker'
import { pickLibraryVideo } from '../../device/videoPicker'
import { uploadFile } from '../../services/uploads'
import { showErrorToast } from '../../utils/toasts'

const MEGABYTE = 1024 * 1024
const FILE_KINDS = {
  pdf: { purpose: 'resource_pdf', mimeTypes: ['application/pdf'], maxByteCount: 50 * MEGABYTE },
  video: {
    purpose: 'resource_video',
    mimeTypes: ['video/mp4', 'video/quicktime', 'video/x-m4v'],
    maxByteCount: 500 * MEGABYTE,
  },
} as const

interface PickedFile extends PickedDocument {
  mediaId: string
}

type UploadStatus =
  | { name: 'uploading'; fraction: number }
  | { name: 'uploaded' }
  | { name: 'failed'; error: unknown }

interface UploadCallbacks {
  onPick: (fileName: string) => void
  onUpload: (mediaId: string) => void
}

/** Picks and uploads one file. Unmounting cancels the upload and deletes the picker's copy. */
export function useResourceUpload(kind: 'pdf' | 'video', { onPick, onUpload }: UploadCallbacks) {
  const { documentPicker, fileStore } = useDeviceServices()
  const { purpose, mimeTypes, maxByteCount } = FILE_KINDS[kind]
  const [file, setFile] = useState<PickedFile | null>(null)
  const [status, setStatus] = useState<UploadStatus>({ name: 'uploading', fraction: 0 })
  const controllerRef = useRef<AbortController>(undefined)

  useEffect(() => () => controllerRef.current?.abort(), [])
  useEffect(() => (file ? () => fileStore.deleteFile(file.uri) : undefined), [file, fileStore])

  async function startUpload({ mediaId, uri, byteCount = 0 }: PickedFile): Promise<void> {
    controllerRef.current?.abort()
    const { signal } = (controllerRef.current = new AbortController())
    const reportProgress = (fraction: number) => setStatus({ name: 'uploading', fraction })
    reportProgress(0)
    try {
      if (byteCount > maxByteCount) {
        throw new CodedError('too_large')
      }
      await uploadFile(fileStore, { mediaId, purpose, uri, signal, reportProgress })
      if (!signal.aborted) {
        setStatus({ name: 'uploaded' })
        onUpload(mediaId)
      }
    } catch (error) {
      if (!signal.aborted) {
        setStatus({ name: 'failed', error })
      }
    }
  }

  async function pickFile(source: 'files' | 'library'): Promise<void> {
    const selection =
      source === 'files' ? documentPicker.pickDocument([...mimeTypes]) : pickLibraryVideo()
    const document = await selection.catch(showErrorToast)
    if (document) {
      const pickedFile = { ...document, mediaId: randomUUID() }
      setFile(pickedFile)
      onPick(document.name)
      await startUpload(pickedFile)
    }
  }

  function cancelUpload(): void {
    controllerRef.current?.abort()
    setFile(null)
  }

  return { file, status, pickFile, cancelUpload, retryUpload: () => file && startUpload(file) }
}

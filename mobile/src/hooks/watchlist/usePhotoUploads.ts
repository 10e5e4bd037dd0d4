import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'

import type { PickedPhoto } from '../../device/photoPicker'
import { uploadFile } from '../../services/uploads'
import { useAppServices } from '../useAppServices'

/** A photo that exists only in memory until its form is saved. */
export interface PendingPhoto {
  id: string
  dataUrl: string
}

export function usePhotoUploads() {
  const { fileStore } = useAppServices().device
  const uploadedIdsRef = useRef(new Set<string>())
  const [progress, setProgress] = useState<number | null>(null)

  /** Reads the picked files and deletes them, also if reading fails. */
  async function moveIntoMemory(photos: PickedPhoto[]): Promise<PendingPhoto[]> {
    try {
      return await Promise.all(
        photos.map(async ({ uri }) => ({
          id: randomUUID(),
          dataUrl: await fileStore.readDataUrl(uri),
        })),
      )
    } finally {
      photos.forEach(({ uri }) => fileStore.deleteFile(uri))
    }
  }

  /** Resolves to the media ids. A retry skips the photos that have arrived. */
  async function uploadPhotos(photos: PendingPhoto[]): Promise<string[]> {
    const remainingPhotos = photos.filter(({ id }) => !uploadedIdsRef.current.has(id))
    try {
      for (const [index, { id, dataUrl }] of remainingPhotos.entries()) {
        await uploadFile(fileStore, {
          mediaId: id,
          purpose: 'watchlist',
          uri: dataUrl,
          reportProgress: (fraction) => setProgress((index + fraction) / remainingPhotos.length),
        })
        uploadedIdsRef.current.add(id)
      }
    } finally {
      setProgress(null)
    }
    return photos.map(({ id }) => id)
  }

  return { moveIntoMemory, uploadPhotos, progress }
}

import { randomUUID } from 'expo-crypto'
import { useState } from 'react'

/**
 * Returns a function that gives the id of a record that cannot be edited, such as a note. A retry
 * of the same text creates it once. Edited text gets a new id, or the server would ignore it.
 */
export function useRecordIdByText(): (text: string) => string {
  const [idsByText] = useState(() => new Map<string, string>())
  return (text) => {
    const id = idsByText.get(text) ?? randomUUID()
    idsByText.set(text, id)
    return id
  }
}

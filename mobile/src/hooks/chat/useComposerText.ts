import { useEffect, useRef, useState } from 'react'

import { useAppServices } from '../useAppServices'

/** The unsent text of a channel's composer. Each change is stored, so it survives a kill. */
export function useComposerText(channelId: string) {
  const { device, storage } = useAppServices()
  const storageKey = `composer:${channelId}`
  const [text, setTextState] = useState('')
  // Null until the text is first set. Unlike `text`, it is current between two renders.
  const latestTextRef = useRef<string | null>(null)

  useEffect(() => {
    storage.durable.read<string>(storageKey).then((storedText) => {
      if (storedText && latestTextRef.current === null) {
        latestTextRef.current = storedText
        setTextState(storedText)
      }
    }, device.crashReporter.reportError)
  }, [device, storage, storageKey])

  function setText(newText: string): void {
    latestTextRef.current = newText
    setTextState(newText)
    const { durable } = storage
    const change = newText ? durable.write(storageKey, newText) : durable.remove(storageKey)
    change.catch(device.crashReporter.reportError)
  }

  /** Passes the text to `send` once, however quickly the user taps again. */
  function submitText(send: (body: string) => void): void {
    const body = latestTextRef.current?.trim()
    if (body) {
      send(body)
      setText('')
    }
  }

  return { text, setText, submitText }
}

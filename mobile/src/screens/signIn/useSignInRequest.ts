import { useEffect, useRef, useState } from 'react'

const SLOW_AFTER_MS = 6000

export type RequestState =
  { status: 'idle' | 'pending' | 'slow' } | { status: 'failed'; error: unknown }

/** Tracks a sign-in request that the user may repeat while it is slow. */
export function useSignInRequest() {
  const [state, setState] = useState<RequestState>({ status: 'idle' })
  const latestAttemptRef = useRef(0)

  useEffect(() => {
    if (state.status === 'pending') {
      const timer = setTimeout(() => setState({ status: 'slow' }), SLOW_AFTER_MS)
      return () => clearTimeout(timer)
    }
  }, [state])

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    if (state.status === 'pending') {
      return
    }
    const attempt = ++latestAttemptRef.current
    setState({ status: 'pending' })
    const outcome = await request().then<RequestState, RequestState>(
      () => ({ status: 'idle' }),
      (error: unknown) => ({ status: 'failed', error }),
    )
    if (attempt === latestAttemptRef.current) {
      setState(outcome)
    }
  }

  return { state, runRequest }
}

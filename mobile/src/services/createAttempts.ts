import { isTransientError } from '../api/errors'

const REQUIRE_NEW_RECORD = { 'If-None-Match': '*' }

/** Request headers for a caller that applies later edits to the first attempt's record itself. */
export const ACCEPT_EARLIER_RESULT = { 'If-None-Match': null }

interface CreateRequest {
  body?: { id?: string }
  headers?: object
}

/**
 * A create whose reply was lost may have been stored, and a retry returns that record. If the user
 * edited the form in between, the retry must be refused, or the edit would vanish unnoticed.
 */
export class CreateAttempts {
  private readonly unansweredBodies: { id: string; json: string }[] = []

  async send<Variables, Result>(
    variables: Variables,
    sendRequest: (variables: Variables) => Promise<Result>,
  ): Promise<Result> {
    const { body, headers } = (variables ?? {}) as CreateRequest
    const id = body?.id
    if (!id) {
      return sendRequest(variables)
    }
    const json = JSON.stringify(body)
    const wasEdited = this.unansweredBodies.some((sent) => sent.id === id && sent.json !== json)
    try {
      return await sendRequest(
        wasEdited ? { ...variables, headers: { ...REQUIRE_NEW_RECORD, ...headers } } : variables,
      )
    } catch (error) {
      if (isTransientError(error)) {
        this.unansweredBodies.push({ id, json })
      }
      throw error
    }
  }
}

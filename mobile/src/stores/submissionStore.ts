import { create } from 'zustand'

/** The report that each sent draft became, so that a screen that shows the draft can follow it. */
export const useSubmissionStore = create<Record<string, string | undefined>>(() => ({}))

export function recordSubmission(draftId: string, reportId: string): void {
  useSubmissionStore.setState({ [draftId]: reportId })
}

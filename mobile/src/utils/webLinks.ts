import { openBrowserAsync } from 'expo-web-browser'

import { showErrorToast } from './toasts'

export interface TextPart {
  text: string
  url?: string
}

// A link ends before the punctuation of its sentence, and keeps a balanced pair of parentheses.
const LINK_PATTERN =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”\]]|\([^\s<>()]*\)))/i

export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/]/i.test(url)
}

/** Opens an http or https address in the in-app browser, and ignores any other. */
export function openWebLink(url: string): void {
  if (isWebUrl(url)) {
    // Android matches a scheme in lower case only.
    openBrowserAsync(url.replace(/^https?/i, (scheme) => scheme.toLowerCase())).catch(
      showErrorToast,
    )
  }
}

/** Splits `text` into its links and the text around them. */
export function splitLinks(text: string): TextPart[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) =>
      index % 2 === 0
        ? { text: part }
        : { text: part, url: isWebUrl(part) ? part : `https://${part}` },
    )
    .filter((part) => part.text !== '')
}

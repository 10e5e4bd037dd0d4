/** The rules of the server's keyword search, for drafts, which are searched on the phone. */
import { foldText } from '../../utils/text'

// Letters that Unicode does not decompose into a base and an accent.
const REPLACEMENTS: Record<string, string | undefined> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
}
// Thai, Lao, Myanmar, Khmer, kana and Han, in which any character may begin a word.
const UNSPACED_RUN = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005\u3040-\u30ff\u3400-\u9fff]+/g

function splitWords(text: string): string[] {
  return foldText(text)
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/./g, (character) => REPLACEMENTS[character] ?? character)
    .replace(UNSPACED_RUN, ' $& ')
    .split(/[^\p{L}\p{M}\p{N}']+/u)
}

/** Whether every keyword begins a word. Keywords with no letter or digit match nothing. */
export function matchesKeywords(text: string, keywords: string): boolean {
  if (!keywords.trim()) {
    return true
  }
  const words = splitWords(text).flatMap((word) => [word.replaceAll("'", ''), ...word.split("'")])
  const prefixes = splitWords(keywords)
    .map((keyword) => keyword.replaceAll("'", ''))
    .filter(Boolean)
  const isMatch = (prefix: string) =>
    words.some((word) =>
      prefix.match(UNSPACED_RUN) ? word.includes(prefix) : word.startsWith(prefix),
    )
  return prefixes.length > 0 && prefixes.every(isMatch)
}

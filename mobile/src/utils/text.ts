/** Joins the parts that are present: `Sun 9:00 AM · Main Campus`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ')
}

/** Lowercases `text` and removes its accents, for comparing in a search. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

export function includesSearch(text: string, search: string): boolean {
  return foldText(text).includes(foldText(search.trim()))
}

export function getFirstName(name: string): string {
  return name.split(' ')[0]
}

export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/)
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase()
}

export interface TextSelection {
  start: number
  end: number
}

export interface EditorState {
  text: string
  selection: TextSelection
}

export type LineFormat = keyof typeof LINE_FORMATS
export type Format = LineFormat | 'bold' | 'link'

const LINE_FORMATS = {
  heading: { pattern: /^#{1,6} /, buildPrefix: () => '## ' },
  bullets: { pattern: /^[-*] /, buildPrefix: () => '- ' },
  steps: { pattern: /^\d+\. /, buildPrefix: (index: number) => `${index + 1}. ` },
  note: { pattern: /^> /, buildPrefix: () => '> ' },
}
const LINE_PREFIX_PATTERN = /^(#{1,6}|[-*>]|\d+\.) /
const BOLD_MARKER = '**'
const LINK_START = 'https://'

/** `placeholder` stands in for an empty selection. Applying a format again removes it. */
export function applyFormat(state: EditorState, format: Format, placeholder: string): EditorState {
  if (format === 'bold') {
    return toggleBold(trimSelection(state), placeholder)
  }
  return format === 'link'
    ? insertLink(trimSelection(state), placeholder)
    : toggleLineFormat(state, format)
}

/** Markdown ignores a marker that has a space on its inner side. */
function trimSelection({ text, selection: { start, end } }: EditorState): EditorState {
  const selectedText = text.slice(start, end)
  const trimmedStart = end - selectedText.trimStart().length
  return {
    text,
    selection: { start: trimmedStart, end: trimmedStart + selectedText.trim().length },
  }
}

function toggleBold({ text, selection }: EditorState, placeholder: string): EditorState {
  const before = text.slice(0, selection.start)
  const after = text.slice(selection.end)
  const selectedText = text.slice(selection.start, selection.end)
  if (before.endsWith(BOLD_MARKER) && after.startsWith(BOLD_MARKER)) {
    const { length } = BOLD_MARKER
    return joinAndSelect(before.slice(0, -length), selectedText, after.slice(length))
  }
  return joinAndSelect(before + BOLD_MARKER, selectedText || placeholder, BOLD_MARKER + after)
}

function insertLink({ text, selection }: EditorState, placeholder: string): EditorState {
  const label = text.slice(selection.start, selection.end) || placeholder
  const before = `${text.slice(0, selection.start)}[${label}](`
  return joinAndSelect(before, LINK_START, `)${text.slice(selection.end)}`)
}

function toggleLineFormat({ text, selection }: EditorState, format: LineFormat): EditorState {
  const { pattern, buildPrefix } = LINE_FORMATS[format]
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1
  const lineBreakIndex = text.indexOf('\n', selection.end)
  const end = lineBreakIndex === -1 ? text.length : lineBreakIndex
  const lines = text.slice(start, end).split('\n')
  const isFormattable = (line: string) => line.trim() !== '' || lines.length === 1
  const hasFormat = lines.filter(isFormattable).every((line) => pattern.test(line))
  let formattedCount = 0
  const newLines = lines.map((line) => {
    const prefix = hasFormat || !isFormattable(line) ? '' : buildPrefix(formattedCount++)
    return prefix + line.replace(LINE_PREFIX_PATTERN, '')
  })
  return joinAndSelect(text.slice(0, start) + newLines.join('\n'), '', text.slice(end))
}

function joinAndSelect(before: string, selectedText: string, after: string): EditorState {
  const selection = { start: before.length, end: before.length + selectedText.length }
  return { text: before + selectedText + after, selection }
}

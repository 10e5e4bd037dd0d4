import type { ResourceRead } from '../../api/generated/types.gen'
import { foldText } from '../../utils/text'

export interface ResourceFolder {
  name: string
  resourceCount: number
  /** The resources that the member is trained on. */
  trainedCount: number
}

export function listFolders(resources: ResourceRead[]): ResourceFolder[] {
  const names = [...new Set(resources.map(({ folder }) => folder))]
  return names
    .sort((a, b) => a.localeCompare(b))
    .map((name) => {
      const items = resources.filter(({ folder }) => folder === name)
      const trainedItems = items.filter(({ training }) => training.state === 'trained')
      return { name, resourceCount: items.length, trainedCount: trainedItems.length }
    })
}

/** Matches every word in the title, folder or SOP text. Matches in the title come first. */
export function searchResources(resources: ResourceRead[], search: string): ResourceRead[] {
  const words = normalizeText(search).split(/\s+/)
  function hasEveryWord(text: string): boolean {
    const normalizedText = normalizeText(text)
    return words.every((word) => normalizedText.includes(word))
  }
  const matches = resources.filter(({ title, folder, body }) =>
    hasEveryWord(`${title} ${folder} ${body ?? ''}`),
  )
  return [
    ...matches.filter(({ title }) => hasEveryWord(title)),
    ...matches.filter(({ title }) => !hasEveryWord(title)),
  ]
}

function normalizeText(text: string): string {
  return foldText(text).replace(/['’]/g, '')
}

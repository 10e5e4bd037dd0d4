import { type InfiniteData, keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'
import { useDebouncedCallback } from 'use-debounce'

interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

const SEARCH_DELAY_MS = 250

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items)
}

/** Spread after a generated infinite query's options. Its `data` is then the flat list of items. */
export function buildPagingOptions<Item>() {
  return {
    initialPageParam: {},
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
  }
}

/** `text` follows the search box; `search` is trimmed and trails it, for the query. */
export function useSearchText() {
  const [text, setTextState] = useState('')
  const [search, setSearch] = useState('')
  const setSearchLater = useDebouncedCallback(setSearch, SEARCH_DELAY_MS)

  function setText(newText: string): void {
    setTextState(newText)
    setSearchLater(newText.trim())
  }

  return { text, setText, search }
}

import { View } from 'react-native'

import type { PersonRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { RowGroup } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { formatDateTime } from '../../utils/wallTime'

interface NoteListProps {
  notes: { id: string; author: PersonRead; body: string; createdAt: string }[]
  emptyMessage: string
  /** Lets the reader copy a note's text. */
  isSelectable?: boolean
}

/** A report's follow-ups or a watchlist entry's notes, each under its author and time. */
export function NoteList({ notes, emptyMessage, isSelectable }: NoteListProps) {
  return (
    <RowGroup>
      {notes.length === 0 && (
        <AppText color="secondary" className="p-4">
          {emptyMessage}
        </AppText>
      )}
      {notes.map(({ id, author, body, createdAt }) => (
        <View key={id}>
          <ListRow
            leading={<Avatar person={author} size={40} />}
            title={author.name}
            subtitle={formatDateTime(createdAt)}
          />
          <AppText selectable={isSelectable} className="px-4 pb-4">
            {body}
          </AppText>
        </View>
      ))}
    </RowGroup>
  )
}

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SubjectRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import { formatDateTime } from '../../utils/wallTime'
import { useWatchlistNavigation } from './stackRoutes'

export function SubjectNotes({ subject }: { subject: SubjectRead }) {
  const { t } = useTranslation()
  const { navigate } = useWatchlistNavigation()
  return (
    <Section
      title={t('watchlist.notes')}
      action={{
        label: t('watchlist.addNote'),
        onPress: () => navigate('SubjectNoteForm', { subjectId: subject.id }),
      }}
    >
      {subject.notes.length === 0 && (
        <Card>
          <AppText color="secondary">{t('watchlist.noNotes')}</AppText>
        </Card>
      )}
      {subject.notes.map((note) => (
        <Card key={note.id} className="gap-2.5">
          <View className="flex-row items-center gap-2.5">
            <Avatar person={note.author} size={36} />
            <View className="flex-1">
              <AppText variant="label">{note.author.name}</AppText>
              <AppText variant="secondary">{formatDateTime(note.createdAt)}</AppText>
            </View>
          </View>
          <AppText>{note.body}</AppText>
        </Card>
      ))}
    </Section>
  )
}

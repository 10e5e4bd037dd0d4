import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SubjectRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { Notice } from '../../components/Notice'
import { Section } from '../../components/Section'
import {
  renewPhotoUrls,
  useArchiveSubject,
  useRestoreSubject,
  useSubject,
} from '../../hooks/watchlist/subjects'
import { requestConfirmation } from '../../stores/confirmationStore'
import { formatDate } from '../../utils/wallTime'
import { NoteList } from '../incidents/NoteList'
import { RiskBadge } from './RiskBadge'
import type { WatchlistScreenProps } from './stackRoutes'
import { SubjectIncidents } from './SubjectIncidents'
import { SubjectPhotos } from './SubjectPhotos'

export function SubjectScreen({ navigation, route }: WatchlistScreenProps<'Subject'>) {
  const { t } = useTranslation()
  const path = { subject_id: route.params.subjectId }
  const query = useSubject(route.params.subjectId)
  const archiveSubject = useArchiveSubject()
  const restoreSubject = useRestoreSubject()

  function openForm({ id, alias, description, riskLevel }: SubjectRead): void {
    navigation.navigate('SubjectForm', { subject: { id, alias, description, riskLevel } })
  }

  async function confirmArchive(): Promise<void> {
    // The dialog is drawn above the cover, so it does not name the entry.
    const isConfirmed = await requestConfirmation({
      title: t('watchlist.archiveTitle'),
      message: t('watchlist.archiveMessage'),
      confirmLabel: t('watchlist.archive'),
    })
    if (isConfirmed) {
      await archiveSubject.perform({ path })
    }
  }

  return (
    <DetailScaffold
      title={t('watchlist.entry')}
      query={query}
      actions={
        query.data && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('common.edit')}
            onPress={() => openForm(query.data)}
          />
        )
      }
    >
      {(subject) => (
        <>
          {subject.status === 'archived' && (
            <Notice tone="warning" icon="archive" message={t('watchlist.archivedNotice')} />
          )}
          <Card className="gap-3">
            {subject.photos.length > 0 && (
              <SubjectPhotos
                photos={subject.photos}
                renewUrls={() => renewPhotoUrls(query)}
                refetchSubject={query.refetch}
              />
            )}
            <View className="items-start gap-2">
              <AppText role="heading" variant="heroTitle" className="max-w-full">
                {subject.alias}
              </AppText>
              <RiskBadge riskLevel={subject.riskLevel} />
            </View>
            {subject.description !== '' && <AppText>{subject.description}</AppText>}
            <AppText variant="secondary">
              {t('watchlist.addedBy', {
                name: subject.createdBy.name,
                date: formatDate(subject.createdAt),
              })}
            </AppText>
          </Card>
          <Section
            title={t('watchlist.notes')}
            action={{
              label: t('watchlist.addNote'),
              onPress: () => navigation.navigate('SubjectNoteForm', { subjectId: subject.id }),
            }}
          >
            <NoteList notes={subject.notes} emptyMessage={t('watchlist.noNotes')} />
          </Section>
          <SubjectIncidents incidents={subject.incidents} />
          {subject.status === 'active' ? (
            <Button
              label={t('watchlist.archive')}
              icon="archive-outline"
              variant="secondary"
              isBusy={archiveSubject.isPending}
              onPress={confirmArchive}
            />
          ) : (
            <Button
              label={t('watchlist.restore')}
              icon="arrow-undo-outline"
              variant="secondary"
              isBusy={restoreSubject.isPending}
              onPress={() => restoreSubject.perform({ path })}
            />
          )}
        </>
      )}
    </DetailScaffold>
  )
}

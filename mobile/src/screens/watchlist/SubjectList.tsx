import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { SubjectStatus } from '../../api/generated/types.gen'
import { IconButton } from '../../components/IconButton'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { SearchField } from '../../components/SearchField'
import { EmptyView, NoResultsView } from '../../components/states/EmptyView'
import { useSearchText } from '../../hooks/paging'
import { renewPhotoUrls, useSubjects } from '../../hooks/watchlist/subjects'
import { useWatchlistNavigation } from './stackRoutes'
import { SubjectRow } from './SubjectRow'

interface SubjectListProps {
  title: string
  status: SubjectStatus
  /** Shown above the search box. */
  header: ReactNode
  onSelect: (subjectId: string) => void
  isDisabled?: boolean
  /** The subject that `header` already shows. */
  excludedSubjectId?: string
}

export function SubjectList({
  title,
  status,
  header,
  onSelect,
  isDisabled,
  excludedSubjectId,
}: SubjectListProps) {
  const { t } = useTranslation()
  const { navigate } = useWatchlistNavigation()
  const { text, setText, search } = useSearchText()
  const query = useSubjects(search, status)
  const subjects = query.data?.filter(({ id }) => id !== excludedSubjectId)
  const emptyState = excludedSubjectId ? 'others' : status
  const openForm = () => navigate('SubjectForm')

  return (
    <ListScaffold
      title={title}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('watchlist.add')}
          onPress={openForm}
        />
      }
      query={{ ...query, data: subjects }}
      header={
        <>
          {header}
          <SearchField label={t('watchlist.search')} value={text} onChangeText={setText} />
        </>
      }
      renderItem={(subject) => (
        <SubjectRow
          subject={subject}
          isDisabled={isDisabled}
          onPress={() => onSelect(subject.id)}
          onPhotoError={() => renewPhotoUrls(query)}
        />
      )}
      empty={
        search ? (
          <NoResultsView onClear={() => setText('')} />
        ) : (
          <EmptyView
            icon={status === 'active' ? 'eye-outline' : 'archive-outline'}
            title={t(`watchlist.empty.${emptyState}.title`)}
            message={t(`watchlist.empty.${emptyState}.message`)}
            action={
              status === 'active' && { label: t('watchlist.add'), icon: 'add', onPress: openForm }
            }
          />
        )
      }
    />
  )
}

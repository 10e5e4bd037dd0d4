import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { QueryGate } from '../../components/layouts/QueryGate'
import { Notice } from '../../components/Notice'
import { Section, SectionHeader } from '../../components/Section'
import {
  renewPhotoUrls,
  useLinkSubject,
  useSubjectLink,
  useUnlinkSubject,
} from '../../hooks/watchlist/subjects'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'
import type { WatchlistScreenProps } from './stackRoutes'
import { SubjectList } from './SubjectList'
import { SubjectRow } from './SubjectRow'

export function SubjectLinkScreen({ navigation, route }: WatchlistScreenProps<'SubjectLink'>) {
  const { t } = useTranslation()
  const path = { incident_id: route.params.incidentId }
  const query = useSubjectLink(route.params.incidentId)
  const linkSubject = useLinkSubject()
  const unlinkSubject = useUnlinkSubject()

  function closeScreen(message: string): void {
    showSuccessToast(message)
    if (navigation.isFocused()) {
      navigation.goBack()
    }
  }

  async function saveLink(subjectId: string): Promise<void> {
    if (await linkSubject.perform({ path, body: { subjectId } })) {
      closeScreen(t('watchlist.link.linked'))
    }
  }

  async function removeLink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('watchlist.link.removeTitle'),
      message: t('watchlist.link.removeMessage'),
      confirmLabel: t('watchlist.link.remove'),
      isDestructive: true,
    })
    if (isConfirmed && (await unlinkSubject.perform({ path }))) {
      closeScreen(t('watchlist.link.unlinked'))
    }
  }

  return (
    <QueryGate title={t('watchlist.link.action')} query={query}>
      {({ subject }) => (
        <SubjectList
          title={t('watchlist.link.action')}
          status="active"
          excludedSubjectId={subject?.id}
          onSelect={saveLink}
          isDisabled={linkSubject.isPending || unlinkSubject.isPending}
          header={
            <>
              <Notice icon="shield-checkmark" message={t('watchlist.link.privacy')} />
              {subject && (
                <Section title={t('watchlist.link.current')}>
                  <SubjectRow
                    subject={subject}
                    onPress={() => navigation.navigate('Subject', { subjectId: subject.id })}
                    onPhotoError={() => renewPhotoUrls(query)}
                  />
                  <Button
                    label={t('watchlist.link.remove')}
                    variant="danger"
                    isCompact
                    isBusy={unlinkSubject.isPending}
                    onPress={removeLink}
                  />
                </Section>
              )}
              <SectionHeader
                title={t(subject ? 'watchlist.link.chooseAnother' : 'watchlist.link.choose')}
              />
            </>
          }
        />
      )}
    </QueryGate>
  )
}

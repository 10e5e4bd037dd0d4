import { useTranslation } from 'react-i18next'

import type { SubjectNoteCreate } from '../../api/generated/types.gen'
import { zSubjectNoteCreate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { useAppForm, useNewRecordId } from '../../hooks/useAppForm'
import { useCreateSubjectNote } from '../../hooks/watchlist/subjects'
import type { WatchlistScreenProps } from './stackRoutes'
import { PRIVATE_INPUT, WatchlistFormScaffold } from './WatchlistFormScaffold'

export function SubjectNoteFormScreen({
  navigation,
  route,
}: WatchlistScreenProps<'SubjectNoteForm'>) {
  const { t } = useTranslation()
  const createNote = useCreateSubjectNote()
  const form = useAppForm(zSubjectNoteCreate, { id: useNewRecordId(), body: '' })

  async function saveNote(body: SubjectNoteCreate): Promise<void> {
    await createNote.submit({ path: { subject_id: route.params.subjectId }, body })
    navigation.goBack()
  }

  return (
    <WatchlistFormScaffold
      title={t('watchlist.addNote')}
      form={form}
      submitLabel={t('watchlist.saveNote')}
      onSubmit={saveNote}
    >
      <Card>
        <TextField
          {...PRIVATE_INPUT}
          control={form.control}
          name="body"
          label={t('watchlist.note')}
          hint={t('watchlist.noteHint')}
          characterLimit={zSubjectNoteCreate.shape.body.maxLength ?? undefined}
          multiline
          autoFocus
        />
      </Card>
    </WatchlistFormScaffold>
  )
}

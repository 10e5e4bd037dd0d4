import { useTranslation } from 'react-i18next'

import { zSubjectNoteCreate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { useAppForm } from '../../hooks/useAppForm'
import { useRecordIdByText } from '../../hooks/useRecordIdByText'
import { useCreateSubjectNote } from '../../hooks/watchlist/subjects'
import type { WatchlistScreenProps } from './stackRoutes'
import { PRIVATE_INPUT, WatchlistFormScaffold } from './WatchlistFormScaffold'

const NOTE_SCHEMA = zSubjectNoteCreate.pick({ body: true })

export function SubjectNoteFormScreen({
  navigation,
  route,
}: WatchlistScreenProps<'SubjectNoteForm'>) {
  const { t } = useTranslation()
  const createNote = useCreateSubjectNote()
  const getNoteId = useRecordIdByText()
  const form = useAppForm(NOTE_SCHEMA, { body: '' })

  async function saveNote({ body }: { body: string }): Promise<void> {
    const id = getNoteId(body)
    await createNote.submit({ path: { subject_id: route.params.subjectId }, body: { id, body } })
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
          characterLimit={NOTE_SCHEMA.shape.body.maxLength ?? undefined}
          multiline
          autoFocus
        />
      </Card>
    </WatchlistFormScaffold>
  )
}

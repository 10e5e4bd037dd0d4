import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { AnnouncementRead, AnnouncementUpdate } from '../../api/generated/types.gen'
import { zAnnouncementUpdate } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import { TextField } from '../../components/forms/TextField'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import {
  useAnnouncement,
  useCreateAnnouncement,
  useUpdateAnnouncement,
} from '../../hooks/announcements'
import { useCampusOptions } from '../../hooks/campuses'
import { useNewRecordId, useRecordForm } from '../../hooks/useAppForm'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { showSuccessToast } from '../../utils/toasts'

export function AnnouncementFormScreen({ route }: ScreenProps<'AnnouncementForm'>) {
  return route.params ? <EditForm {...route.params} /> : <AnnouncementForm />
}

function EditForm({ announcementId }: { announcementId: string }) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('announcements.edit')} query={useAnnouncement(announcementId)}>
      {(announcement) => <AnnouncementForm announcement={announcement} />}
    </QueryGate>
  )
}

function AnnouncementForm({ announcement }: { announcement?: AnnouncementRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { church } = useMembership()
  const newId = useNewRecordId()
  const createAnnouncement = useCreateAnnouncement()
  const updateAnnouncement = useUpdateAnnouncement()
  const campusOptions = useCampusOptions([announcement?.campusId])
  const form = useRecordForm(zAnnouncementUpdate, {
    title: announcement?.title ?? '',
    body: announcement?.body ?? '',
    campusId: announcement?.campusId ?? null,
  })
  const alertNote = church.alertKinds.includes('announcement') ? 'alertNote' : 'noAlertNote'

  async function saveAnnouncement(body: AnnouncementUpdate): Promise<void> {
    if (announcement) {
      await updateAnnouncement.submit({ path: { announcement_id: announcement.id }, body })
    } else {
      await createAnnouncement.submit({ ...body, id: newId })
    }
    navigation.goBack()
    showSuccessToast(t(`announcements.form.${announcement ? 'saved' : 'posted'}`))
  }

  return (
    <FormScaffold
      title={t(announcement ? 'announcements.edit' : 'announcements.form.newTitle')}
      form={form}
      submitLabel={t(announcement ? 'common.save' : 'announcements.form.submit')}
      onSubmit={saveAnnouncement}
    >
      <Card className="gap-5">
        <TextField control={form.control} name="title" label={t('announcements.form.title')} />
        <TextField
          control={form.control}
          name="body"
          label={t('announcements.form.body')}
          multiline
          characterLimit={zAnnouncementUpdate.shape.body.maxLength ?? undefined}
        />
        <ChoiceField
          control={form.control}
          name="campusId"
          label={t('announcements.form.audience')}
          hint={t(`announcements.form.${announcement ? 'editNote' : alertNote}`)}
          options={[{ value: null, label: t('common.allCampuses') }, ...campusOptions]}
        />
      </Card>
    </FormScaffold>
  )
}

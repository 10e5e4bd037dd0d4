import { useTranslation } from 'react-i18next'

import { zRiskLevel } from '../../api/generated/zod.gen'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import { TextField } from '../../components/forms/TextField'
import { ProgressBar } from '../../components/ProgressBar'
import type { PickedPhoto } from '../../device/photoPicker'
import { useAppForm } from '../../hooks/useAppForm'
import { useSaveNewSubject, useUpdateSubject } from '../../hooks/watchlist/subjects'
import { usePhotoUploads } from '../../hooks/watchlist/usePhotoUploads'
import { pickChangedFields } from '../../utils/changedFields'
import type { WatchlistScreenProps } from './stackRoutes'
import { MAX_DESCRIPTION_LENGTH, subjectFormSchema, type SubjectFormValues } from './subjectForm'
import { SavedSubjectPhotosField, SubjectPhotosField } from './SubjectPhotosField'
import { PRIVATE_INPUT, WatchlistFormScaffold } from './WatchlistFormScaffold'

export function SubjectFormScreen({ navigation, route }: WatchlistScreenProps<'SubjectForm'>) {
  const { t } = useTranslation()
  const subject = route.params?.subject
  const saveNewSubject = useSaveNewSubject()
  const updateSubject = useUpdateSubject()
  const { moveIntoMemory, uploadPhotos, progress } = usePhotoUploads()
  const form = useAppForm(subjectFormSchema, {
    alias: subject?.alias ?? '',
    description: subject?.description ?? '',
    riskLevel: subject?.riskLevel,
    addedPhotos: [],
    removedPhotoIds: [],
  })

  async function addPhotos(pickedPhotos: PickedPhoto[]): Promise<void> {
    const photos = await moveIntoMemory(pickedPhotos)
    form.setValue('addedPhotos', [...form.getValues('addedPhotos'), ...photos], {
      shouldDirty: true,
    })
  }

  async function saveSubject(values: SubjectFormValues): Promise<void> {
    const { addedPhotos, removedPhotoIds, ...fields } = values
    const photoIds = await uploadPhotos(addedPhotos)
    if (subject) {
      await updateSubject.submit({
        path: { subject_id: subject.id },
        body: { ...pickChangedFields(fields, subject), addedPhotoIds: photoIds, removedPhotoIds },
      })
    } else {
      await saveNewSubject(fields, photoIds)
    }
    navigation.goBack()
  }

  return (
    <WatchlistFormScaffold
      title={t(subject ? 'watchlist.form.editTitle' : 'watchlist.form.newTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveSubject}
      footerNote={
        progress !== null && (
          <>
            <AppText variant="secondary">{t('watchlist.form.uploading')}</AppText>
            <ProgressBar fraction={progress} accessibilityLabel={t('watchlist.form.uploading')} />
          </>
        )
      }
    >
      <Card className="gap-5">
        <TextField
          {...PRIVATE_INPUT}
          control={form.control}
          name="alias"
          label={t('watchlist.form.alias')}
          hint={t('watchlist.form.aliasHint')}
        />
        <ChoiceField
          control={form.control}
          name="riskLevel"
          label={t('watchlist.form.riskLevel')}
          options={zRiskLevel.options.map((value) => ({
            value,
            label: t(`watchlist.riskLevels.${value}`),
          }))}
        />
        <TextField
          {...PRIVATE_INPUT}
          control={form.control}
          name="description"
          label={t('watchlist.form.description')}
          hint={t('watchlist.form.descriptionHint')}
          characterLimit={MAX_DESCRIPTION_LENGTH}
          multiline
        />
      </Card>
      <Card>
        {subject ? (
          <SavedSubjectPhotosField subjectId={subject.id} form={form} onPick={addPhotos} />
        ) : (
          <SubjectPhotosField form={form} onPick={addPhotos} />
        )}
      </Card>
    </WatchlistFormScaffold>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { AccoladeRead, AccoladeUpdate } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { RefusalView } from '../../components/states/ErrorView'
import { ToggleRow } from '../../components/ToggleRow'
import {
  useAccolades,
  useCreateAccolade,
  useDeleteAccolade,
  useUpdateAccolade,
} from '../../hooks/accolades'
import { useNewRecordId, useRecordForm } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { requestConfirmation } from '../../stores/confirmationStore'
import { showSuccessToast } from '../../utils/toasts'
import { accoladeSchema } from './accoladeSchema'

const DEFAULT_EXPIRES_MONTHS = 24

export function AccoladeFormScreen({ route }: ScreenProps<'AccoladeForm'>) {
  const { t } = useTranslation()
  const accoladeId = route.params?.accoladeId
  const current = useAccolades().data?.find(({ id }) => id === accoladeId)
  // The list that opened this screen has loaded it. It stays in view while it is being deleted.
  const [initial] = useState(current)
  if (accoladeId && !initial) {
    return (
      <ScrollScaffold title={t('accolades.form.editTitle')}>
        <RefusalView reason="notFound" />
      </ScrollScaffold>
    )
  }
  return <AccoladeForm accolade={current ?? initial} />
}

function AccoladeForm({ accolade }: { accolade: AccoladeRead | undefined }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const newId = useNewRecordId()
  const createAccolade = useCreateAccolade()
  const updateAccolade = useUpdateAccolade()
  const deleteAccolade = useDeleteAccolade()
  const form = useRecordForm(accoladeSchema, {
    name: accolade?.name ?? '',
    hasExpiry: Boolean(accolade?.expiresMonths),
    months: String(accolade?.expiresMonths ?? DEFAULT_EXPIRES_MONTHS),
  })
  const { field: hasExpiry } = useController({ control: form.control, name: 'hasExpiry' })

  async function confirmExpiryChange(stored: AccoladeRead, body: AccoladeUpdate): Promise<boolean> {
    if (stored.holderCount === 0 || stored.expiresMonths === body.expiresMonths) {
      return true
    }
    return requestConfirmation({
      title: t('accolades.form.changeTitle', { name: stored.name }),
      message: t('accolades.form.changeMessage', { count: stored.holderCount }),
      confirmLabel: t('accolades.form.changeConfirm'),
    })
  }

  async function saveAccolade(body: AccoladeUpdate): Promise<void> {
    if (!accolade) {
      await createAccolade.submit({ body: { id: newId, ...body } })
      navigation.goBack()
    } else if (await confirmExpiryChange(accolade, body)) {
      await updateAccolade.submit({ path: { accolade_id: accolade.id }, body })
      navigation.goBack()
    }
  }

  async function confirmDeletion({ id, name, holderCount }: AccoladeRead): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('accolades.form.deleteTitle', { name }),
      message: t('accolades.form.deleteMessage', { count: holderCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) {
      return
    }
    // Unsaved edits would raise the leave prompt after the deletion.
    form.reset(undefined, { keepDirtyValues: false })
    if (await deleteAccolade.perform({ path: { accolade_id: id } })) {
      showSuccessToast(t('accolades.form.deleted', { name }))
      navigation.goBack()
    }
  }

  return (
    <FormScaffold
      title={t(accolade ? 'accolades.form.editTitle' : 'accolades.form.createTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveAccolade}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('accolades.form.name')}
          placeholder={t('accolades.form.namePlaceholder')}
        />
      </Card>
      <Card isFlush>
        <ToggleRow
          title={t('accolades.form.expires')}
          subtitle={t('accolades.form.expiresHint')}
          value={hasExpiry.value}
          onChange={hasExpiry.onChange}
        />
        {hasExpiry.value && (
          <View className="px-4 pb-4">
            <TextField
              control={form.control}
              name="months"
              label={t('accolades.form.months')}
              hint={t('accolades.form.monthsHint')}
              inputMode="numeric"
            />
          </View>
        )}
      </Card>
      {accolade && (
        <Button
          label={t('accolades.form.delete')}
          variant="danger"
          icon="trash"
          requiresConnection
          isBusy={deleteAccolade.isPending}
          onPress={() => confirmDeletion(accolade)}
        />
      )}
    </FormScaffold>
  )
}

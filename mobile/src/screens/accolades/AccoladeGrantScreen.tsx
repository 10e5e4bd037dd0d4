import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type * as z from 'zod'

import type { AccoladeRead } from '../../api/generated/types.gen'
import { zAccoladeGrant, zHeldAccoladeRead } from '../../api/generated/zod.gen'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { ChoiceField } from '../../components/forms/ChoiceField'
import { DateTimeField } from '../../components/forms/DateTimeField'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { QueryGate } from '../../components/layouts/QueryGate'
import { useAccolades, useGrantAccolade } from '../../hooks/accolades'
import { useAppForm } from '../../hooks/useAppForm'
import type { ScreenProps } from '../../navigation/types'
import { showSuccessToast } from '../../utils/toasts'
import { getChurchNow, toRequestDate } from '../../utils/wallTime'
import { NoAccoladesView } from './NoAccoladesView'
import { describeValidityPeriod } from './wording'

const grantSchema = zHeldAccoladeRead.pick({ accoladeId: true }).extend(zAccoladeGrant.shape)

export function AccoladeGrantScreen(props: ScreenProps<'AccoladeGrant'>) {
  const { t } = useTranslation()
  return (
    <QueryGate title={t('accolades.grant.title')} query={useAccolades()}>
      {(accolades) =>
        accolades.length > 0 ? (
          <GrantForm {...props} accolades={accolades} />
        ) : (
          <ScrollScaffold title={t('accolades.grant.title')}>
            <NoAccoladesView />
          </ScrollScaffold>
        )
      }
    </QueryGate>
  )
}

function GrantForm({
  route,
  navigation,
  accolades,
}: ScreenProps<'AccoladeGrant'> & { accolades: AccoladeRead[] }) {
  const { t } = useTranslation()
  const { memberId, memberName } = route.params
  const grantAccolade = useGrantAccolade()
  const form = useAppForm(grantSchema, {
    accoladeId: route.params.accoladeId,
    grantedOn: toRequestDate(getChurchNow()),
  })
  const selectedId = useWatch({ control: form.control, name: 'accoladeId' })
  const selected = accolades.find(({ id }) => id === selectedId)
  const renewed = accolades.find(({ id }) => id === route.params.accoladeId)

  async function saveGrant({ accoladeId, ...body }: z.output<typeof grantSchema>): Promise<void> {
    const path = { member_id: memberId, accolade_id: accoladeId }
    const { name } = await grantAccolade.submit({ path, body })
    showSuccessToast(t('accolades.grant.done', { name, member: memberName }))
    navigation.goBack()
  }

  return (
    <FormScaffold
      title={
        renewed
          ? t('accolades.grant.renewTitle', { name: renewed.name })
          : t('accolades.grant.title')
      }
      form={form}
      submitLabel={t(renewed ? 'accolades.grant.renew' : 'accolades.grant.submit')}
      onSubmit={saveGrant}
    >
      <Card className="gap-5">
        <AppText variant="section">{t('accolades.grant.recipient', { name: memberName })}</AppText>
        {!renewed && (
          <ChoiceField
            control={form.control}
            name="accoladeId"
            label={t('accolades.grant.accolade')}
            options={accolades.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <DateTimeField
          control={form.control}
          name="grantedOn"
          mode="date"
          label={t('accolades.grant.date')}
          hint={selected && describeValidityPeriod(selected.expiresMonths)}
          maximumDate={getChurchNow()}
        />
      </Card>
    </FormScaffold>
  )
}

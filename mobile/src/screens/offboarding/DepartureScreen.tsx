import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { IconTile } from '../../components/IconTile'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { EmptyView } from '../../components/states/EmptyView'
import { useDeleteAccount, useDepartureImpact, useLeaveChurch } from '../../hooks/offboarding'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { ImpactSections } from './ImpactSections'

export function DepartureScreen({ navigation, route }: ScreenProps<'Departure'>) {
  const { t } = useTranslation()
  const { kind } = route.params
  const church = useMembership().church.name
  const query = useDepartureImpact()
  const actions = { leaveChurch: useLeaveChurch(), deleteAccount: useDeleteAccount() }
  const title = t(`offboarding.${kind}.title`)

  return (
    <DetailScaffold
      title={title}
      query={query}
      footer={
        query.data?.requiresHandover === false && (
          <Button
            label={title}
            variant="danger"
            isBusy={actions[kind].isPending}
            requiresConnection
            onPress={actions[kind].depart}
          />
        )
      }
    >
      {(impact) =>
        impact.requiresHandover ? (
          <EmptyView
            icon="key-outline"
            tone="warning"
            title={t('offboarding.departure.handoverTitle')}
            message={t('offboarding.departure.handover', { church })}
            action={{
              label: t('offboarding.departure.chooseAdmin'),
              onPress: () => navigation.navigate('Members'),
            }}
          />
        ) : (
          <>
            {impact.isOnlyMember && (
              <Notice tone="warning" message={t('offboarding.departure.onlyMember')}>
                <Button
                  label={t('offboarding.departure.exportFirst')}
                  variant="secondary"
                  isCompact
                  onPress={() => navigation.navigate('Exports')}
                />
              </Notice>
            )}
            <ImpactSections impact={impact}>
              {kind === 'deleteAccount' && (
                <ListRow
                  leading={<IconTile icon="trash" tone="danger" />}
                  title={t('offboarding.deleteAccount.account')}
                  subtitle={t('offboarding.deleteAccount.accountDetail')}
                />
              )}
              <ListRow
                leading={<IconTile icon="lock-closed" tone="danger" />}
                title={t('offboarding.departure.access', { church })}
                subtitle={t('offboarding.departure.accessDetail')}
              />
              <ListRow
                leading={<IconTile icon="person" tone="danger" />}
                title={t('offboarding.departure.personalData')}
                subtitle={t('offboarding.departure.personalDataDetail')}
              />
              {impact.draftCount > 0 && (
                <ListRow
                  leading={<IconTile icon="create" tone="danger" />}
                  title={t('offboarding.departure.drafts', { count: impact.draftCount })}
                  subtitle={t('offboarding.departure.draftsDetail')}
                />
              )}
            </ImpactSections>
          </>
        )
      }
    </DetailScaffold>
  )
}

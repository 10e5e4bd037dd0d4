import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { RosterImportRead } from '../../api/generated/types.gen'
import { Button } from '../../components/Button'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { Notice } from '../../components/Notice'
import { EmptyView } from '../../components/states/EmptyView'

export function ImportResult({ result }: { result: RosterImportRead }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { invitedCount, existingCount, invalidCount } = result
  return (
    <ScrollScaffold
      title={t('rosterImport.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyView
        icon="checkmark"
        tone="success"
        title={t('rosterImport.result.title', { count: invitedCount })}
        message={t('rosterImport.result.message')}
      />
      {existingCount > 0 && (
        <Notice message={t('rosterImport.result.existing', { count: existingCount })} />
      )}
      {invalidCount > 0 && (
        <Notice
          tone="warning"
          message={t('rosterImport.result.invalid', { count: invalidCount })}
        />
      )}
    </ScrollScaffold>
  )
}

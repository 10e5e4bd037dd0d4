import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { WelcomeCard, WelcomeScaffold } from '../../components/layouts/WelcomeScaffold'
import { Notice } from '../../components/Notice'

export function RecoveryScreen({ onRecover }: { onRecover: () => void }) {
  const { t } = useTranslation()
  return (
    <WelcomeScaffold title={t('states.crashTitle')} subtitle={t('states.crashMessage')}>
      <WelcomeCard>
        <Button label={t('states.crashRecover')} icon="refresh" onPress={onRecover} />
        <Notice tone="warning" message={t('states.crashEmergency')} />
      </WelcomeCard>
    </WelcomeScaffold>
  )
}

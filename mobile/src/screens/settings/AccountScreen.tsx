import { useTranslation } from 'react-i18next'

import { Card } from '../../components/Card'
import { Fact } from '../../components/Fact'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { Section } from '../../components/Section'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { useSessionStore } from '../../stores/sessionStore'
import { OwnAccoladesSection } from '../accolades/OwnAccoladesSection'
import { ProfileCard } from './ProfileCard'

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation()
  const { phone } = useMembership()
  const email = useSessionStore((state) => state.account?.email ?? '')

  return (
    <ScrollScaffold title={t('settings.profile.title')}>
      <ProfileCard />
      <Section
        title={t('settings.profile.details')}
        action={{
          label: t('common.edit'),
          accessibilityLabel: t('settings.profile.edit'),
          onPress: () => navigation.navigate('AccountForm'),
        }}
      >
        <Card className="gap-3">
          <Fact
            label={t('settings.profile.phone')}
            value={phone || t('settings.profile.noPhone')}
          />
          <Fact label={t('settings.profile.email')} value={email} />
        </Card>
      </Section>
      <OwnAccoladesSection />
    </ScrollScaffold>
  )
}

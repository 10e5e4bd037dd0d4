import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../components/AppText'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { SegmentedControl } from '../../components/SegmentedControl'
import { useSignOut } from '../../hooks/session'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { type Appearance, setAppearance, useAppearanceStore } from '../../stores/appearanceStore'
import { DepartureSection } from '../offboarding/DepartureSection'
import { AlertPreferencesSection } from './AlertPreferencesSection'
import { NotificationStatusSection } from './NotificationStatusSection'

const APPEARANCES: Appearance[] = ['system', 'light', 'dark']

export function PreferencesScreen({ navigation: { navigate } }: ScreenProps<'Preferences'>) {
  const { t } = useTranslation()
  const { isAdmin } = useMembership()
  const appearance = useAppearanceStore((state) => state.appearance)
  const signOut = useSignOut()

  return (
    <ScrollScaffold title={t('settings.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="person" />}
          title={t('settings.profile.title')}
          subtitle={t('settings.profile.hint')}
          onPress={() => navigate('Account')}
        />
        {isAdmin && (
          <ListRow
            leading={<IconTile icon="business" />}
            title={t('settings.organization.title')}
            subtitle={t('settings.organization.hint')}
            onPress={() => navigate('Organization')}
          />
        )}
      </RowGroup>
      <NotificationStatusSection />
      <AlertPreferencesSection />
      <Section title={t('settings.appearance.title')}>
        <SegmentedControl
          segments={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="phone-portrait" tone="neutral" />}
            title={t('settings.devices.title')}
            onPress={() => navigate('Devices')}
          />
        </RowGroup>
        <Button
          label={t('signIn.signOut')}
          variant="secondary"
          icon="log-out-outline"
          onPress={signOut}
        />
      </Section>
      <DepartureSection />
      <AppText variant="caption" color="default" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </ScrollScaffold>
  )
}

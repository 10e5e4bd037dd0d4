import { useTranslation } from 'react-i18next'

import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useCampusOptions } from '../../hooks/campuses'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { ChurchAlertsSection } from './ChurchAlertsSection'
import { PrivacySection } from './PrivacySection'

export function OrganizationScreen({ navigation: { navigate } }: ScreenProps<'Organization'>) {
  const { t } = useTranslation()
  const { church } = useMembership()
  const campusNames = useCampusOptions().map(({ label }) => label)

  return (
    <ScrollScaffold title={t('settings.organization.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="business" />}
          title={t('settings.organization.name')}
          subtitle={church.name}
          onPress={() => navigate('ChurchForm')}
        />
        <ListRow
          leading={<IconTile icon="call" tone="danger" />}
          title={t('settings.organization.emergencyNumber')}
          subtitle={church.emergencyNumber}
          onPress={() => navigate('ChurchForm')}
        />
        <ListRow
          leading={<IconTile icon="location" tone="success" />}
          title={t('settings.organization.campuses')}
          subtitle={campusNames.join(', ')}
          subtitleLineCount={2}
          onPress={() => navigate('Campuses')}
        />
      </RowGroup>
      <PrivacySection />
      <ChurchAlertsSection />
      <Section title={t('settings.organization.team')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="ribbon" tone="warning" />}
            title={t('settings.organization.accolades')}
            subtitle={t('settings.organization.accoladesHint')}
            onPress={() => navigate('Accolades')}
          />
          <ListRow
            leading={<IconTile icon="cloud-upload" />}
            title={t('settings.organization.rosterImport')}
            subtitle={t('settings.organization.rosterImportHint')}
            onPress={() => navigate('RosterImport')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.organization.records')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="download" tone="neutral" />}
            title={t('settings.organization.exports')}
            subtitle={t('settings.organization.exportsHint')}
            onPress={() => navigate('Exports')}
          />
          <ListRow
            leading={<IconTile icon="list" tone="neutral" />}
            title={t('settings.organization.auditLog')}
            subtitle={t('settings.organization.auditLogHint')}
            onPress={() => navigate('AuditLog')}
          />
        </RowGroup>
      </Section>
    </ScrollScaffold>
  )
}

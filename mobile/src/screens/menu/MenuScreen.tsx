import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Avatar } from '../../components/Avatar'
import { RowGroup } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { IconTile } from '../../components/IconTile'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useCampusNames } from '../../hooks/campuses'
import { useMembership } from '../../hooks/useMembership'
import { joinDetails } from '../../utils/text'
import { OpenIncidentsBadge } from '../incidents/OpenIncidentsBadge'
import { OperationsSummaryBadge } from '../operationsSummary/OperationsSummaryBadge'

export function MenuScreen() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const membership = useMembership()
  const getCampusNames = useCampusNames()

  return (
    <ScrollScaffold title={t('tabs.More')}>
      <RowGroup>
        <ListRow
          leading={<Avatar person={membership} size={56} />}
          title={membership.name}
          subtitle={joinDetails(
            t(`roles.${membership.role}`),
            getCampusNames(membership.campusIds),
          )}
          onPress={() => navigate('Account')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="document-text" tone="danger" />}
          title={t('menu.incidents')}
          trailing={<OpenIncidentsBadge />}
          onPress={() => navigate('Incidents')}
        />
        <ListRow
          leading={<IconTile icon="library" />}
          title={t('menu.resources')}
          onPress={() => navigate('Resources')}
        />
        <ListRow
          leading={<IconTile icon="airplane" tone="neutral" />}
          title={t('menu.availability')}
          onPress={() => navigate('Availability')}
        />
      </RowGroup>
      {membership.isLeader && (
        <Section title={t('menu.forLeaders')}>
          <RowGroup>
            <ListRow
              leading={<IconTile icon="people" />}
              title={t('menu.members')}
              onPress={() => navigate('Members')}
            />
            <ListRow
              leading={<IconTile icon="eye" tone="warning" />}
              title={t('menu.watchlist')}
              trailing={<Icon name="lock-closed" size={16} color="secondary" />}
              onPress={() => navigate('Watchlist')}
            />
            <ListRow
              leading={<IconTile icon="pulse" tone="success" />}
              title={t('menu.operationsSummary')}
              trailing={<OperationsSummaryBadge />}
              onPress={() => navigate('OperationsSummary')}
            />
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="settings" tone="neutral" />}
          title={t('menu.settings')}
          onPress={() => navigate('Preferences')}
        />
      </RowGroup>
    </ScrollScaffold>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { CampusRead } from '../../api/generated/types.gen'
import { RowGroup } from '../../components/Card'
import { IconButton } from '../../components/IconButton'
import { IconTile } from '../../components/IconTile'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useCampuses } from '../../hooks/campuses'
import type { ScreenProps } from '../../navigation/types'

export function CampusesScreen({ navigation }: ScreenProps<'Campuses'>) {
  const { t } = useTranslation()
  return (
    <DetailScaffold
      title={t('campuses.title')}
      query={useCampuses()}
      skeletonShape="rows"
      actions={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('campuses.add')}
          requiresConnection
          onPress={() => navigation.navigate('CampusForm')}
        />
      }
    >
      {(campuses) => (
        <>
          <CampusRows campuses={campuses.filter((campus) => !campus.isArchived)} />
          {campuses.some((campus) => campus.isArchived) && (
            <Section title={t('campuses.archived')}>
              <CampusRows campuses={campuses.filter((campus) => campus.isArchived)} />
            </Section>
          )}
        </>
      )}
    </DetailScaffold>
  )
}

function CampusRows({ campuses }: { campuses: CampusRead[] }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  return (
    <RowGroup>
      {campuses.map((campus) => (
        <ListRow
          key={campus.id}
          leading={
            campus.isArchived ? (
              <IconTile icon="archive" tone="neutral" />
            ) : (
              <IconTile icon="location" />
            )
          }
          title={campus.name}
          subtitle={campus.address || t('campuses.noAddress')}
          onPress={() => navigate('CampusForm', { campusId: campus.id })}
        />
      ))}
    </RowGroup>
  )
}

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { useCampuses } from '../../hooks/campuses'
import { useMembership } from '../../hooks/useMembership'

/** Asks an admin for the street address that an emergency shows, one campus at a time. */
export function MissingAddressPrompt() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { isAdmin } = useMembership()
  const campus = useCampuses().data?.find(({ address, isArchived }) => !address && !isArchived)
  if (!isAdmin || !campus) {
    return null
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="location" tone="warning" />}
        title={t('home.missingAddress.title')}
        subtitle={t('home.missingAddress.hint', { campus: campus.name })}
        onPress={() => navigate('CampusForm', { campusId: campus.id })}
      />
    </RowGroup>
  )
}

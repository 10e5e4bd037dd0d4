import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { RowGroup } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { useIsOnline } from '../../stores/connectivityStore'
import { showErrorToast } from '../../utils/toasts'

interface SubjectLinkSectionProps {
  incidentId: string
  isLinked: boolean
  /** Syncs a draft, and resolves to its id on the server. */
  prepare?: () => Promise<string>
}

/** For leaders. It says only whether a link exists: the entry itself is behind the unlock. */
export function SubjectLinkSection({ incidentId, isLinked, prepare }: SubjectLinkSectionProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const [isPreparing, setIsPreparing] = useState(false)
  const hint = t(isLinked ? 'watchlist.link.linkedHint' : 'watchlist.link.unlinkedHint')

  async function openLink(): Promise<void> {
    setIsPreparing(true)
    try {
      const serverId = (await prepare?.()) ?? incidentId
      if (navigation.isFocused()) {
        navigation.navigate('Watchlist', { incidentId: serverId })
      }
    } catch (error) {
      showErrorToast(error)
    } finally {
      setIsPreparing(false)
    }
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="eye" tone={isLinked ? 'warning' : 'neutral'} />}
        title={t(isLinked ? 'watchlist.link.linked' : 'watchlist.link.action')}
        subtitle={isOnline ? hint : t('states.offlineTitle')}
        trailing={<Icon name="lock-closed" size={16} color="secondary" />}
        isDisabled={!isOnline || isPreparing}
        onPress={openLink}
      />
    </RowGroup>
  )
}

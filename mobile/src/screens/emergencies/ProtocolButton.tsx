import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { ActionSheet } from '../../components/overlays/ActionSheet'
import { usePinnedProtocols } from '../../hooks/resources/library'

/** Opens the only pinned protocol, or offers a choice of several. */
export function ProtocolButton() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { data: protocols = [] } = usePinnedProtocols()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  if (protocols.length === 0) {
    return null
  }

  function openProtocol(resourceId: string): void {
    navigate('Resource', { resourceId })
  }

  return (
    <>
      <Button
        label={t('emergencies.protocol')}
        variant="secondary"
        icon="book"
        className="grow"
        onPress={() =>
          protocols.length === 1 ? openProtocol(protocols[0].id) : setIsSheetOpen(true)
        }
      />
      <ActionSheet
        isVisible={isSheetOpen}
        title={t('emergencies.protocols')}
        onClose={() => setIsSheetOpen(false)}
        actions={protocols.map(({ id, title }) => ({
          label: title,
          icon: 'book',
          onPress: () => openProtocol(id),
        }))}
      />
    </>
  )
}

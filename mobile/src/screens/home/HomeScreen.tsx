import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, ButtonRow } from '../../components/Button'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { getVisibleData } from '../../components/states/QueryView'
import { useHome } from '../../hooks/home'
import { useIsNarrow } from '../../theme/fontScale'
import { LatestAlertsSection } from '../alerts/LatestAlertsSection'
import { NotificationPrompt } from '../alerts/NotificationPrompt'
import { AnnouncementsSection } from '../announcements/AnnouncementsSection'
import { UnreadChatSection } from '../chat/UnreadChatSection'
import { CurrentDutySection } from '../duty/CurrentDutySection'
import { ActiveEmergencyList } from '../emergencies/ActiveEmergencyList'
import { GetHelpButton } from '../emergencies/GetHelpButton'
import { UnsentReportsSection } from '../incidents/UnsentReportsSection'
import { NextShiftsSection } from '../schedule/NextShiftsSection'
import { MyTasksSection } from '../tasks/MyTasksSection'
import { GreetingBar } from './GreetingBar'
import { MissingAddressPrompt } from './MissingAddressPrompt'
import { SetupCard } from './SetupCard'

export function HomeScreen() {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const query = useHome()
  const loadedHome = getVisibleData(query)
  const isNarrow = useIsNarrow()
  const [isScrolled, setIsScrolled] = useState(false)

  return (
    <DetailScaffold
      title={t('tabs.Home')}
      appBar={
        <GreetingBar
          unreadAlertCount={loadedHome?.unreadAlertCount ?? 0}
          hasBackground={isScrolled}
        />
      }
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      query={query}
      skeletonShape="rows"
      // The header holds what must be within reach even when Home has not loaded.
      header={
        <>
          {/* With large text the duty card fills the screen, and would hide this button. */}
          {isNarrow && <GetHelpButton />}
          {loadedHome ? <CurrentDutySection home={loadedHome} /> : <ActiveEmergencyList />}
          <ButtonRow>
            {!isNarrow && <GetHelpButton />}
            <Button
              label={t('home.newReport')}
              variant="secondary"
              icon="document-text"
              className="grow"
              onPress={() => navigate('IncidentForm')}
            />
          </ButtonRow>
          <UnsentReportsSection />
        </>
      }
    >
      {(home) => (
        <>
          {home.setupProgress && <SetupCard progress={home.setupProgress} />}
          <MissingAddressPrompt />
          <NotificationPrompt />
          <NextShiftsSection home={home} />
          <MyTasksSection home={home} />
          <AnnouncementsSection home={home} />
          <UnreadChatSection home={home} />
          <LatestAlertsSection home={home} />
        </>
      )}
    </DetailScaffold>
  )
}

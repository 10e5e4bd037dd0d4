import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'

import { Button } from '../../components/Button'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { useHome } from '../../hooks/home'
import { UnreadChatSection } from '../chat/UnreadChatSection'
import { CurrentDutySection } from '../duty/CurrentDutySection'
import { GetHelpButton } from '../emergencies/GetHelpButton'
import { NextShiftsSection } from '../schedule/NextShiftsSection'
import { MyTasksSection } from '../tasks/MyTasksSection'

export function HomeScreen() {
  const { navigate } = useNavigation()
  return (
    <DetailScaffold title="Home" query={useHome()}>
      {(home) => (
        <>
          <CurrentDutySection home={home} />
          <View className="flex-row flex-wrap gap-3">
            <GetHelpButton />
            <Button
              label="New report"
              variant="secondary"
              icon="document-text"
              className="grow"
              onPress={() => navigate('IncidentForm')}
            />
          </View>
          <NextShiftsSection home={home} />
          <MyTasksSection home={home} />
          <UnreadChatSection home={home} />
        </>
      )}
    </DetailScaffold>
  )
}

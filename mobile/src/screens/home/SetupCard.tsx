import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { SetupProgressRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { RowGroup } from '../../components/Card'
import type { IconName } from '../../components/Icon'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { ProgressBar } from '../../components/ProgressBar'

interface SetupStep {
  name: keyof SetupProgressRead
  icon: IconName
  open: () => void
}

/** A new church's first steps, for its admin. */
export function SetupCard({ progress }: { progress: SetupProgressRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const steps: SetupStep[] = [
    { name: 'hasInvitedMember', icon: 'person-add', open: () => navigate('Invite') },
    { name: 'hasCreatedEvent', icon: 'calendar', open: () => navigate('EventForm') },
    {
      name: 'hasCreatedTask',
      icon: 'checkbox',
      open: () => navigate('MainTabs', { screen: 'Tasks' }),
    },
    { name: 'hasPostedAnnouncement', icon: 'megaphone', open: () => navigate('AnnouncementForm') },
  ]
  const doneCount = steps.filter(({ name }) => progress[name]).length
  const summary = t('home.setup.progress', { doneCount, stepCount: steps.length })

  return (
    <RowGroup>
      <View className="gap-1 p-4">
        <AppText role="heading" variant="title">
          {t('home.setup.title')}
        </AppText>
        <AppText variant="secondary" className="pb-1.5">
          {summary}
        </AppText>
        <ProgressBar fraction={doneCount / steps.length} accessibilityLabel={summary} />
      </View>
      {steps.map(({ name, icon, open }) =>
        progress[name] ? (
          <ListRow
            key={name}
            leading={<IconTile icon="checkmark" tone="success" />}
            title={t(`home.setup.${name}.title`)}
            titleColor="secondary"
            subtitle={t('home.setup.done')}
          />
        ) : (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`home.setup.${name}.title`)}
            subtitle={t(`home.setup.${name}.hint`)}
            onPress={open}
          />
        ),
      )}
    </RowGroup>
  )
}

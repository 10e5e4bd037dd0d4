import { clsx } from 'clsx'
import { openURL } from 'expo-linking'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { MemberRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Badge, BadgeRow } from '../../components/Badge'
import { Card, RowGroup } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { DetailScaffold } from '../../components/layouts/DetailScaffold'
import { ListRow } from '../../components/ListRow'
import { useCampusNames } from '../../hooks/campuses'
import { useMember } from '../../hooks/members'
import { useMembership } from '../../hooks/useMembership'
import type { ScreenProps } from '../../navigation/types'
import { useIsNarrow } from '../../theme/fontScale'
import { callPhoneNumber } from '../../utils/phoneCalls'
import { showErrorToast } from '../../utils/toasts'
import { MemberAccoladesSection } from '../accolades/MemberAccoladesSection'
import { InviteCard } from './InviteCard'
import { MemberAdminSection } from './MemberAdminSection'
import { getStatusBadge } from './memberStatus'

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useTranslation()
  const { isAdmin } = useMembership()
  return (
    <DetailScaffold title={t('members.detailTitle')} query={useMember(route.params.memberId)}>
      {(member) => (
        <>
          <IdentityCard member={member} />
          {member.invite && <InviteCard member={member} invite={member.invite} />}
          {member.email && <ContactRows email={member.email} phone={member.phone} />}
          <MemberAccoladesSection member={member} />
          {isAdmin && <MemberAdminSection member={member} />}
        </>
      )}
    </DetailScaffold>
  )
}

function IdentityCard({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const getCampusNames = useCampusNames()
  const isNarrow = useIsNarrow()
  const statusBadge = getStatusBadge(member)
  return (
    <Card className={isNarrow ? 'gap-3' : 'flex-row items-center gap-4'}>
      <Avatar person={member} size={72} />
      <View className={clsx('gap-1', !isNarrow && 'flex-1')}>
        <AppText role="heading" variant="title">
          {member.name}
        </AppText>
        <AppText variant="secondary">{getCampusNames(member.campusIds)}</AppText>
        <BadgeRow>
          <Badge label={t(`roles.${member.role}`)} tone="info" />
          {statusBadge && <Badge {...statusBadge} />}
        </BadgeRow>
      </View>
    </Card>
  )
}

function ContactRows({ email, phone }: { email: string; phone: string }) {
  const { t } = useTranslation()
  // An address may hold `?` or `&`, which a mailto URL would read as the start of a header.
  const mailUrl = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`
  return (
    <RowGroup>
      {phone !== '' && (
        <ListRow
          leading={<IconTile icon="call" tone="success" />}
          title={phone}
          subtitle={t('members.call')}
          onPress={() => callPhoneNumber(phone)}
        />
      )}
      <ListRow
        leading={<IconTile icon="mail" />}
        title={email}
        subtitle={t('members.sendEmail')}
        onPress={() => openURL(mailUrl).catch(showErrorToast)}
      />
    </RowGroup>
  )
}

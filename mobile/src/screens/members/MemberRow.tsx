import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { MemberRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import { Badge, BadgeRow } from '../../components/Badge'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { useCampusNames } from '../../hooks/campuses'
import { useMembership } from '../../hooks/useMembership'
import { joinDetails } from '../../utils/text'
import { AccoladeBadges } from '../accolades/AccoladeBadges'
import { getStatusBadge } from './memberStatus'

export function MemberRow({ member }: { member: MemberRead }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const getCampusNames = useCampusNames()
  const isSelf = useMembership().id === member.id
  const statusBadge = getStatusBadge(member)
  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar person={member} />}
        title={isSelf ? t('members.you', { name: member.name }) : member.name}
        subtitle={joinDetails(t(`roles.${member.role}`), getCampusNames(member.campusIds))}
        subtitleLineCount={2}
        onPress={() => navigate('Member', { memberId: member.id })}
      >
        {statusBadge && (
          <BadgeRow>
            <Badge {...statusBadge} />
          </BadgeRow>
        )}
        <AccoladeBadges accolades={member.accolades} />
      </ListRow>
    </Card>
  )
}

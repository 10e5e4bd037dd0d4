import { useNavigation } from '@react-navigation/native'
import { t } from 'i18next'
import type { PropsWithChildren } from 'react'

import type { AssignmentSummary, OperationsSummaryRead } from '../../api/generated/types.gen'
import { Avatar } from '../../components/Avatar'
import { Badge, BadgeRow } from '../../components/Badge'
import { DateTile } from '../../components/DateTile'
import { ListRow } from '../../components/ListRow'
import { joinDetails } from '../../utils/text'
import { formatDay, formatTime, formatWallTime } from '../../utils/wallTime'
import { CallPersonButton } from '../duty/CallPersonButton'
import { WarningBadges } from '../schedule/WarningBadges'
import { SummarySection } from './SummarySection'

function describeShift({ roleName, startsAt }: { roleName: string; startsAt: string }): string {
  return `${roleName}\n${joinDetails(formatDay(startsAt), formatTime(startsAt))}`
}

export function StaffingSections({ summary }: { summary: OperationsSummaryRead }) {
  const { navigate } = useNavigation()
  return (
    <>
      <SummarySection
        title={t('operationsSummary.sections.openShifts')}
        section={summary.openShifts}
        renderRow={(shift) => (
          <ListRow
            key={shift.shiftId}
            leading={<DateTile date={shift.startsAt} />}
            title={shift.roleName}
            subtitle={joinDetails(formatWallTime(shift.startsAt, 'EEE h:mm a'), shift.campusName)}
            onPress={() => navigate('Event', { eventId: shift.eventId })}
          >
            <BadgeRow>
              <Badge
                label={t('operationsSummary.openCount', { count: shift.openCount })}
                tone="warning"
              />
            </BadgeRow>
          </ListRow>
        )}
      />
      <SummarySection
        title={t('operationsSummary.sections.unansweredAssignments')}
        section={summary.unansweredAssignments}
        renderRow={(assignment) => (
          <AssignmentRow
            key={assignment.assignmentId}
            assignment={assignment}
            onPress={() => navigate('Event', { eventId: assignment.eventId })}
          />
        )}
      />
      <SummarySection
        title={t('operationsSummary.sections.substitutionRequests')}
        section={summary.substitutionRequests}
        renderRow={(request) => (
          <ListRow
            key={request.id}
            leading={<Avatar person={request.requester} />}
            title={request.requester.name}
            subtitle={describeShift(request)}
            onPress={() => navigate('Event', { eventId: request.eventId })}
          />
        )}
      />
      <SummarySection
        title={t('operationsSummary.sections.unqualifiedAssignments')}
        section={summary.unqualifiedAssignments}
        renderRow={(assignment) => (
          <AssignmentRow
            key={assignment.assignmentId}
            assignment={assignment}
            onPress={() => navigate('Event', { eventId: assignment.eventId })}
          >
            <WarningBadges warnings={assignment.warnings} />
          </AssignmentRow>
        )}
      />
      <SummarySection
        title={t('operationsSummary.sections.unreachableMembers')}
        section={summary.unreachableMembers}
        renderRow={(assignment) => (
          <AssignmentRow
            key={assignment.assignmentId}
            assignment={assignment}
            onPress={() => navigate('Member', { memberId: assignment.person.id })}
          >
            <BadgeRow>
              <Badge
                label={t(`operationsSummary.unreachableReasons.${assignment.reason}`)}
                tone="danger"
                icon="notifications-off"
              />
            </BadgeRow>
          </AssignmentRow>
        )}
      />
    </>
  )
}

interface AssignmentRowProps extends PropsWithChildren {
  assignment: AssignmentSummary
  onPress: () => void
}

function AssignmentRow({ assignment, onPress, children }: AssignmentRowProps) {
  const { person, phone } = assignment
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={person.name}
      subtitle={describeShift(assignment)}
      action={phone && <CallPersonButton name={person.name} phone={phone} />}
      onPress={onPress}
    >
      {children}
    </ListRow>
  )
}

import { DateTile } from '../../components/DateTile'
import { ListRow } from '../../components/ListRow'
import { joinDetails } from '../../utils/text'
import { formatWeekdayTime } from './dateText'

interface ShiftRowProps {
  shift: { roleName: string; eventTitle: string; startsAt: string }
  onPress?: () => void
}

/** A shift that is listed outside its event. */
export function ShiftRow({ shift, onPress }: ShiftRowProps) {
  return (
    <ListRow
      leading={<DateTile date={shift.startsAt} />}
      title={shift.roleName}
      subtitle={joinDetails(formatWeekdayTime(shift.startsAt), shift.eventTitle)}
      onPress={onPress}
    />
  )
}

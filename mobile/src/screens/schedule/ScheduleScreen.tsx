import { ScrollScaffold } from '../../components/layouts/DetailScaffold'

export function ScheduleScreen() {
  return <ScrollScaffold title="Schedule" />
}

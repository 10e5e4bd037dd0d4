import { ScrollScaffold } from '../../components/layouts/DetailScaffold'

export function TaskBoardScreen() {
  return <ScrollScaffold title="Tasks" />
}

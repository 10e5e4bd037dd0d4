import { ScrollScaffold } from '../../components/layouts/DetailScaffold'

export function ChannelsScreen() {
  return <ScrollScaffold title="Chat" />
}

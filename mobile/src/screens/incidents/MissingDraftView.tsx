import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { RefusalView } from '../../components/states/ErrorView'

export function MissingDraftView({ title }: { title: string }) {
  return (
    <ScrollScaffold title={title}>
      <RefusalView reason="notFound" />
    </ScrollScaffold>
  )
}

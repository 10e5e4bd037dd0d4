import type { ScreenProps } from '../../navigation/types'
import { ReportView } from './ReportView'

export function IncidentScreen({ route }: ScreenProps<'Incident'>) {
  return <ReportView incidentId={route.params.incidentId} />
}

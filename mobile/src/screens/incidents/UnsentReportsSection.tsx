import { useTranslation } from 'react-i18next'

import { Section } from '../../components/Section'
import { useDrafts } from '../../hooks/incidents/drafts'
import { DraftRow } from './DraftRow'

/** The reports that the member has submitted and that have not reached the server. */
export function UnsentReportsSection() {
  const { t } = useTranslation()
  const { data: drafts = [] } = useDrafts('submit')
  if (drafts.length === 0) {
    return null
  }
  return (
    <Section title={t('incidents.unsentTitle')}>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </Section>
  )
}

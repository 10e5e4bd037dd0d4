import { useTranslation } from 'react-i18next'

import type { BadgeProps } from '../../components/Badge'
import { Card } from '../../components/Card'
import { Section } from '../../components/Section'
import { useCampusNames } from '../../hooks/campuses'
import type { Draft } from '../../services/incidents/draft'
import { buildDraftTitle } from '../../services/incidents/draftFilters'
import { DraftPhotoGrid } from './DraftPhotoGrid'
import { ReportBody } from './ReportBody'

/** A draft as it will read once it is filed. */
export function DraftPreview({ draft, status }: { draft: Draft; status?: BadgeProps }) {
  const { t } = useTranslation()
  const getCampusNames = useCampusNames()
  const { fields, shift } = draft
  const campusName = fields.campusId ? getCampusNames([fields.campusId]) : ''
  return (
    <>
      <ReportBody
        content={{ ...fields, shift, campusName, displayTitle: buildDraftTitle(fields) }}
        status={status}
      />
      {draft.photos.length > 0 && (
        <Section title={t('incidents.fields.photos')}>
          <Card>
            <DraftPhotoGrid draft={draft} />
          </Card>
        </Section>
      )}
    </>
  )
}

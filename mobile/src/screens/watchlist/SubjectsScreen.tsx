import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { SubjectStatus } from '../../api/generated/types.gen'
import { zSubjectStatus } from '../../api/generated/zod.gen'
import { Notice } from '../../components/Notice'
import { SegmentedControl } from '../../components/SegmentedControl'
import type { WatchlistScreenProps } from './stackRoutes'
import { SubjectList } from './SubjectList'

export function SubjectsScreen({ navigation }: WatchlistScreenProps<'Subjects'>) {
  const { t } = useTranslation()
  const [status, setStatus] = useState<SubjectStatus>('active')
  return (
    <SubjectList
      title={t('watchlist.title')}
      status={status}
      onSelect={(subjectId) => navigation.navigate('Subject', { subjectId })}
      header={
        <>
          <Notice icon="shield-checkmark" message={t('watchlist.auditNote')} />
          <SegmentedControl
            segments={zSubjectStatus.options.map((value) => ({
              value,
              label: t(`watchlist.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
    />
  )
}

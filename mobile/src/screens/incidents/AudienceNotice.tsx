import { useTranslation } from 'react-i18next'

import type { IncidentAudienceRead, PersonRead } from '../../api/generated/types.gen'
import { Notice } from '../../components/Notice'
import { useMembership } from '../../hooks/useMembership'

interface AudienceNoticeProps {
  author: Pick<PersonRead, 'id' | 'name'>
  /** Unknown on a phone that has been offline since sign-in. */
  audience: IncidentAudienceRead | undefined
}

/** Says who will be able to read a report or a follow-up. */
export function AudienceNotice({ author, audience }: AudienceNoticeProps) {
  const { t } = useTranslation()
  const { id, church } = useMembership()
  // If the two disagree, one is out of date, and the wider audience is the safe one to name.
  const isTeamWide = church.shareReportsTeamWide || Boolean(audience?.isTeamWide)
  const restrictedText =
    author.id === id
      ? t('incidents.audience.ownReport')
      : t('incidents.audience.authorAndLeaders', { name: author.name })
  const sentences = [isTeamWide ? t('incidents.audience.teamWide') : restrictedText]
  if (audience?.isTeamWide === isTeamWide) {
    sentences.push(t('incidents.audience.readerCount', { count: audience.readerCount }))
  }
  return (
    <Notice
      tone={isTeamWide ? 'warning' : 'info'}
      icon={isTeamWide ? 'people' : 'lock-closed'}
      message={sentences.join(' ')}
    />
  )
}

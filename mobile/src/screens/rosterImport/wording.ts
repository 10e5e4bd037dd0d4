import { t } from 'i18next'

import type {
  RosterAccoladeRead,
  RosterColumnRead,
  RosterEncoding,
  RosterEncodingRead,
  RosterRowRead,
} from '../../api/generated/types.gen'
import type { BadgeProps } from '../../components/Badge'
import type { Option } from '../../components/overlays/OptionSheet'
import type { ColumnTarget } from '../../services/rosterImport/columnMapping'
import { countDaysFromToday, formatWallTime } from '../../utils/wallTime'

/** Always with the year and a spelled month, so that a misread date is evident. */
export function formatRosterDate(date: string): string {
  return formatWallTime(date, 'MMM d, yyyy')
}

export function getColumnName({ header, index }: RosterColumnRead): string {
  return header || t('rosterImport.unnamedColumn', { number: index + 1 })
}

export function describeTarget(target: ColumnTarget, accoladeName?: string | null): string {
  return t(`rosterImport.fields.${target.dateMeaning ?? target.field}`, { name: accoladeName })
}

export function buildEncodingOption({
  name,
  sampleWords,
}: RosterEncodingRead): Option<RosterEncoding> {
  return { value: name, label: sampleWords.join(', ') }
}

export function getRowStatusBadge({ status, memberStatus }: RosterRowRead): BadgeProps {
  if (memberStatus) {
    return { label: t(`rosterImport.rowStatus.${memberStatus}`) }
  }
  return status === 'new'
    ? { label: t('rosterImport.rowStatus.new'), tone: 'success', icon: 'add' }
    : { label: t('rosterImport.rowStatus.invalid'), tone: 'danger', icon: 'alert-circle' }
}

export function getAccoladeBadge({ name, grantedOn, expiresOn }: RosterAccoladeRead): BadgeProps {
  const date = formatRosterDate(expiresOn ?? grantedOn)
  if (!expiresOn) {
    return { label: t('rosterImport.accoladeGranted', { name, date }), tone: 'info' }
  }
  return countDaysFromToday(expiresOn) < 0
    ? { label: t('rosterImport.accoladeExpired', { name, date }), tone: 'warning' }
    : { label: t('rosterImport.accoladeExpires', { name, date }), tone: 'info' }
}

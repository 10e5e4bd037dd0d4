import { useTranslation } from 'react-i18next'

import type { RosterColumnMapping, RosterColumnRead } from '../../api/generated/types.gen'
import { zDateMeaning, zRosterField } from '../../api/generated/zod.gen'
import { OptionSheet } from '../../components/overlays/OptionSheet'
import { useAccolades } from '../../hooks/accolades'
import { type ColumnTarget, isSameTarget } from '../../services/rosterImport/columnMapping'
import { describeTarget, getColumnName } from './wording'

interface ColumnTargetSheetProps {
  column: RosterColumnRead
  onSelect: (mapping: RosterColumnMapping) => void
  onClose: () => void
}

export function ColumnTargetSheet({ column, onSelect, onClose }: ColumnTargetSheetProps) {
  const { t } = useTranslation()
  const { data: accolades = [] } = useAccolades()
  const choices: { target: ColumnTarget; accoladeName?: string }[] = [
    { target: { field: 'ignored' } },
    ...zRosterField
      .exclude(['accolade', 'ignored'])
      .options.map((field) => ({ target: { field } })),
    ...accolades.flatMap(({ id, name }) =>
      zDateMeaning.options.map((dateMeaning) => ({
        target: { field: 'accolade', accoladeId: id, dateMeaning } as const,
        accoladeName: name,
      })),
    ),
  ]
  return (
    <OptionSheet
      isVisible
      title={t('rosterImport.columnQuestion', { column: getColumnName(column) })}
      options={choices.map(({ target, accoladeName }, index) => ({
        value: index,
        label: describeTarget(target, accoladeName),
      }))}
      value={choices.findIndex(({ target }) => isSameTarget(target, column))}
      onSelect={(index) => onSelect({ index: column.index, ...choices[index].target })}
      onClose={onClose}
    />
  )
}

import { useTranslation } from 'react-i18next'

import { zDateOrder } from '../../api/generated/zod.gen'
import { Card } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import type { Option } from '../../components/overlays/OptionSheet'
import { OptionPicker } from './OptionPicker'
import type { RosterEditorProps } from './types'
import { buildEncodingOption } from './wording'

/** Changes the sheet, and whatever was detected or answered about the whole file. */
export function ReadingSettings({ preview, options, onChange }: RosterEditorProps) {
  const { t } = useTranslation()
  return (
    <>
      {preview.sheetName && preview.sheetNames.length > 1 && (
        <SettingRow
          title={t('rosterImport.sheet')}
          options={preview.sheetNames.map((name) => ({ value: name, label: name }))}
          value={preview.sheetName}
          // The other options describe the previous sheet.
          onSelect={(sheetName) => onChange({ sheetName })}
        />
      )}
      {preview.dateOrder && (
        <SettingRow
          title={t('rosterImport.dateOrder')}
          options={zDateOrder.options.map((value) => ({
            value,
            label: t(`rosterImport.dateOrders.${value}`),
          }))}
          value={preview.dateOrder}
          onSelect={(dateOrder) => onChange({ ...options, dateOrder })}
        />
      )}
      {preview.encoding && (
        <SettingRow
          title={t('rosterImport.encoding')}
          options={preview.encodings.map(buildEncodingOption)}
          value={preview.encoding}
          onSelect={(encoding) => onChange({ ...options, encoding })}
        />
      )}
    </>
  )
}

interface SettingRowProps<Value> {
  title: string
  options: Option<Value>[]
  value: Value
  onSelect: (value: Value) => void
}

function SettingRow<Value>(props: SettingRowProps<Value>) {
  const selectedOption = props.options.find((option) => option.value === props.value)
  return (
    <OptionPicker {...props}>
      {(openSheet) => (
        <Card isFlush>
          <ListRow title={props.title} subtitle={selectedOption?.label} onPress={openSheet} />
        </Card>
      )}
    </OptionPicker>
  )
}

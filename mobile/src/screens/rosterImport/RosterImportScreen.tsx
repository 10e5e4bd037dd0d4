import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import * as z from 'zod'

import type { RosterImportRead } from '../../api/generated/types.gen'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { FormScaffold } from '../../components/layouts/FormScaffold'
import { SegmentedControl } from '../../components/SegmentedControl'
import { useRosterSource } from '../../hooks/rosterImport'
import { useAppForm } from '../../hooks/useAppForm'
import { FileIntroduction } from './FileIntroduction'
import { ImportResult } from './ImportResult'
import { RosterPreview } from './RosterPreview'

const SOURCE_KINDS = ['file', 'paste'] as const
const PASTE_SCHEMA = z.object({ text: z.string().min(1) })

/** Three steps: the source, its preview, and the result. */
export function RosterImportScreen() {
  const { t } = useTranslation()
  const { source, setSource, pickFile } = useRosterSource()
  const [sourceKind, setSourceKind] = useState<(typeof SOURCE_KINDS)[number]>('file')
  const [result, setResult] = useState<RosterImportRead>()
  const pasteForm = useAppForm(PASTE_SCHEMA, { text: '' })

  if (result) {
    return <ImportResult result={result} />
  }
  if (source) {
    return <RosterPreview source={source} onBack={() => setSource(null)} onImported={setResult} />
  }

  const sourceControl = (
    <SegmentedControl
      segments={SOURCE_KINDS.map((value) => ({ value, label: t(`rosterImport.sources.${value}`) }))}
      value={sourceKind}
      onChange={setSourceKind}
    />
  )
  if (sourceKind === 'file') {
    return (
      <ScrollScaffold title={t('rosterImport.title')}>
        {sourceControl}
        <FileIntroduction onChooseFile={pickFile} />
      </ScrollScaffold>
    )
  }
  return (
    <FormScaffold
      title={t('rosterImport.title')}
      form={pasteForm}
      submitLabel={t('rosterImport.checkRows')}
      // The untrimmed text, because a leading tab is an empty cell.
      onSubmit={async () => setSource({ text: pasteForm.getValues('text') })}
    >
      {sourceControl}
      <Card>
        <TextField
          control={pasteForm.control}
          name="text"
          label={t('rosterImport.pasteLabel')}
          hint={t('rosterImport.pasteHint')}
          placeholder={t('rosterImport.pastePlaceholder')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </FormScaffold>
  )
}

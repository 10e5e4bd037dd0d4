import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isTransientError } from '../../api/errors'
import type {
  RosterColumnRead,
  RosterImportOptions,
  RosterImportRead,
  RosterPreviewRead,
  RosterRowRead,
  RosterRowStatus,
} from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { ScrollScaffold } from '../../components/layouts/DetailScaffold'
import { ListScaffold } from '../../components/layouts/ListScaffold'
import { Notice } from '../../components/Notice'
import { SegmentedControl } from '../../components/SegmentedControl'
import { EmptyView, NoResultsView } from '../../components/states/EmptyView'
import { getVisibleData } from '../../components/states/QueryView'
import { useConfirmRoster, useRosterPreview } from '../../hooks/rosterImport'
import { addColumnMapping } from '../../services/rosterImport/columnMapping'
import type { RosterSource } from '../../services/rosterImport/requests'
import { describeError } from '../../utils/toasts'
import { ColumnCard } from './ColumnCard'
import { ColumnTargetSheet } from './ColumnTargetSheet'
import { ConfirmationFooter } from './ConfirmationFooter'
import { IgnoredColumnsNotice } from './IgnoredColumnsNotice'
import { QuestionCard } from './QuestionCard'
import { ReadingSettings } from './ReadingSettings'
import { RosterRowCard } from './RosterRowCard'
import { StatusFilter } from './StatusFilter'

type PreviewTab = 'people' | 'columns'
type PreviewItem = { id: string } & ({ row: RosterRowRead } | { column: RosterColumnRead })

interface RosterPreviewProps {
  source: RosterSource
  onBack: () => void
  onImported: (result: RosterImportRead) => void
}

export function RosterPreview({ source, onBack, onImported }: RosterPreviewProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [options, setOptions] = useState<RosterImportOptions>({})
  const [tab, setTab] = useState<PreviewTab>('people')
  const [status, setStatus] = useState<RosterRowStatus>()
  const [editedColumn, setEditedColumn] = useState<RosterColumnRead>()
  const query = useRosterPreview(source, options)
  const confirmation = useConfirmRoster(source)
  // After a failed refetch, the cached rows may not be those that a confirmation would import.
  const preview = query.error ? undefined : getVisibleData(query)
  const items = useMemo(() => preview && listItems(preview, tab, status), [preview, tab, status])

  // Back returns to the first step, which still holds any pasted rows.
  usePreventRemove(true, ({ data: { action } }) => {
    if (!navigation.isFocused()) {
      navigation.dispatch(action)
    } else if (!confirmation.isPending) {
      onBack()
    }
  })

  if (query.error && !isTransientError(query.error)) {
    return (
      <ScrollScaffold title={t('rosterImport.previewTitle')}>
        <EmptyView
          icon="document-outline"
          tone="danger"
          title={t('rosterImport.refusedTitle')}
          message={describeError(query.error)}
          action={{ label: t('rosterImport.startOver'), onPress: onBack }}
        />
      </ScrollScaffold>
    )
  }

  function renderHeader(shownPreview: RosterPreviewRead) {
    const { rows, columns, questions } = shownPreview
    const leaderCount = rows.filter((row) => row.status === 'new' && row.role !== 'member').length
    const editor = { preview: shownPreview, options, onChange: setOptions }
    return (
      <>
        <SegmentedControl
          segments={[
            { value: 'people', label: t('rosterImport.views.people'), count: rows.length },
            { value: 'columns', label: t('rosterImport.views.columns'), count: columns.length },
          ]}
          value={tab}
          onChange={setTab}
        />
        {tab === 'people' ? (
          <>
            {questions.map((question) => (
              <QuestionCard key={JSON.stringify(question)} question={question} {...editor} />
            ))}
            {leaderCount > 0 && (
              <Notice tone="warning" message={t('rosterImport.leaders', { count: leaderCount })} />
            )}
            <IgnoredColumnsNotice columns={columns} />
            <StatusFilter preview={shownPreview} value={status} onChange={setStatus} />
          </>
        ) : (
          <>
            <ReadingSettings {...editor} />
            <AppText variant="secondary" className="px-1">
              {t('rosterImport.columnsHint')}
            </AppText>
          </>
        )}
      </>
    )
  }

  return (
    <>
      <ListScaffold
        title={t('rosterImport.previewTitle')}
        query={{ ...query, data: items }}
        header={preview && renderHeader(preview)}
        renderItem={(item) =>
          'row' in item ? (
            <RosterRowCard row={item.row} />
          ) : (
            <ColumnCard column={item.column} onPress={() => setEditedColumn(item.column)} />
          )
        }
        empty={<NoResultsView onClear={() => setStatus(undefined)} />}
        footer={
          preview && (
            <ConfirmationFooter
              preview={preview}
              // While fetching, the rows on screen may not be those that `options` would import.
              isBusy={confirmation.isPending || query.isFetching}
              onConfirm={() => confirmation.submit(options).then(onImported)}
            />
          )
        }
      />
      {editedColumn && (
        <ColumnTargetSheet
          column={editedColumn}
          onSelect={(mapping) => setOptions(addColumnMapping(options, mapping))}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </>
  )
}

function listItems(
  { rows, columns }: RosterPreviewRead,
  tab: PreviewTab,
  status: RosterRowStatus | undefined,
): PreviewItem[] {
  if (tab === 'columns') {
    return columns.map((column) => ({ id: `column-${column.index}`, column }))
  }
  return rows
    .filter((row) => status === undefined || row.status === status)
    .map((row) => ({ id: `row-${row.rowNumber}`, row }))
}

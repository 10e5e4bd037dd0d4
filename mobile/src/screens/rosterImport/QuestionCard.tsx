import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type {
  DateMeaningQuestion,
  DateOrderQuestion,
  EncodingQuestion,
  MissingColumnQuestion,
  RosterPreviewRead,
} from '../../api/generated/types.gen'
import { zDateMeaning } from '../../api/generated/zod.gen'
import { Button, ButtonRow } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { addColumnMapping } from '../../services/rosterImport/columnMapping'
import { OptionPicker } from './OptionPicker'
import type { RosterEditorProps } from './types'
import { buildEncodingOption, formatRosterDate, getColumnName } from './wording'

type QuestionProps<Question> = RosterEditorProps & { question: Question }

export function QuestionCard({
  question,
  ...editor
}: QuestionProps<RosterPreviewRead['questions'][number]>) {
  switch (question.code) {
    case 'encoding':
      return <EncodingCard question={question} {...editor} />
    case 'missing_column':
      return <MissingColumnCard question={question} {...editor} />
    case 'date_order':
      return <DateOrderCard question={question} {...editor} />
    case 'date_meaning':
      return <DateMeaningCard question={question} {...editor} />
  }
}

function EncodingCard({ question, preview, options, onChange }: QuestionProps<EncodingQuestion>) {
  const { t } = useTranslation()
  const words = buildEncodingOption(question.guess).label
  return (
    <QuestionFrame text={t('rosterImport.questions.encoding', { words })}>
      <AnswerButton
        label={t('rosterImport.questions.encodingRight')}
        onPress={() => onChange({ ...options, encoding: question.guess.name })}
      />
      <OptionPicker
        title={t('rosterImport.encoding')}
        options={preview.encodings.map(buildEncodingOption)}
        value={options.encoding ?? undefined}
        onSelect={(encoding) => onChange({ ...options, encoding })}
      >
        {(openSheet) => (
          <AnswerButton label={t('rosterImport.questions.encodingWrong')} onPress={openSheet} />
        )}
      </OptionPicker>
    </QuestionFrame>
  )
}

function MissingColumnCard({
  question: { field },
  preview,
  options,
  onChange,
}: QuestionProps<MissingColumnQuestion>) {
  const { t } = useTranslation()
  const text = t(`rosterImport.questions.${field === 'email' ? 'email' : 'full_name'}`)
  return (
    <QuestionFrame text={text}>
      <OptionPicker<number>
        title={text}
        options={preview.columns.map((column) => ({
          value: column.index,
          label: getColumnName(column),
          description: column.sampleValues.join(', '),
        }))}
        value={undefined}
        onSelect={(index) => onChange(addColumnMapping(options, { index, field }))}
      >
        {(openSheet) => (
          <AnswerButton label={t('rosterImport.questions.chooseColumn')} onPress={openSheet} />
        )}
      </OptionPicker>
    </QuestionFrame>
  )
}

function DateOrderCard({ question, options, onChange }: QuestionProps<DateOrderQuestion>) {
  const { t } = useTranslation()
  const { rowNumber, value } = question
  return (
    <QuestionFrame text={t('rosterImport.questions.dateOrder', { rowNumber, value })}>
      <AnswerButton
        label={formatRosterDate(question.monthFirstDate)}
        onPress={() => onChange({ ...options, dateOrder: 'month_first' })}
      />
      <AnswerButton
        label={formatRosterDate(question.dayFirstDate)}
        onPress={() => onChange({ ...options, dateOrder: 'day_first' })}
      />
    </QuestionFrame>
  )
}

function DateMeaningCard({ question, options, onChange }: QuestionProps<DateMeaningQuestion>) {
  const { t } = useTranslation()
  const { columnIndex, header, accoladeId, accoladeName } = question
  const mapping = { index: columnIndex, field: 'accolade', accoladeId } as const
  return (
    <QuestionFrame
      text={t('rosterImport.questions.dateMeaning', { column: header || accoladeName })}
    >
      {zDateMeaning.options.map((dateMeaning) => (
        <AnswerButton
          key={dateMeaning}
          label={t(`rosterImport.questions.${dateMeaning}`, { name: accoladeName })}
          onPress={() => onChange(addColumnMapping(options, { ...mapping, dateMeaning }))}
        />
      ))}
    </QuestionFrame>
  )
}

function QuestionFrame({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <Card isFlush>
      <ListRow leading={<IconTile icon="help" tone="warning" />} title={text} />
      <View className="px-4 pb-4">
        <ButtonRow>{children}</ButtonRow>
      </View>
    </Card>
  )
}

function AnswerButton(props: { label: string; onPress: () => void }) {
  return <Button {...props} variant="tinted" isCompact requiresConnection className="grow" />
}

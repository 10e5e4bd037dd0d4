import { useRef, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Pressable, type TextInput, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Field } from '../../components/forms/Field'
import { InputBox } from '../../components/forms/InputBox'
import { SegmentedControl } from '../../components/SegmentedControl'
import {
  applyFormat,
  type Format,
  type TextSelection,
} from '../../services/resources/markdownFormatting'
import { MAX_SOP_LENGTH, type ResourceFormValues } from './resourceFormSchema'
import { SopText } from './SopText'

const FORMATS: Format[] = ['heading', 'bold', 'steps', 'bullets', 'note', 'link']

export function SopField({ control }: { control: Control<ResourceFormValues> }) {
  const { t } = useTranslation()
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'content' })
  const [mode, setMode] = useState<'write' | 'preview'>('write')
  const inputRef = useRef<TextInput>(null)
  const selectionRef = useRef<TextSelection>(null)
  // Set only just after a format: a selection that is always controlled lags behind typing.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>()

  function formatSelection(format: Format): void {
    const selection = selectionRef.current ?? { start: text.length, end: text.length }
    const result = applyFormat({ text, selection }, format, t('resources.formatPlaceholder'))
    selectionRef.current = result.selection
    inputRef.current?.focus()
    onChange(result.text)
    setForcedSelection(result.selection)
  }

  return (
    <Field
      label={t('resources.sopText')}
      hint={t('forms.characterCount', { length: text.length, limit: MAX_SOP_LENGTH })}
      error={error?.message}
      focusRef={ref}
    >
      <SegmentedControl
        segments={[
          { value: 'write', label: t('resources.write') },
          { value: 'preview', label: t('resources.preview') },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'preview' ? (
        <View className="min-h-32 rounded-input border-2 border-divider p-3.5">
          <SopText markdown={text.trim() || t('resources.nothingToPreview')} />
        </View>
      ) : (
        <>
          <View role="toolbar" className="flex-row flex-wrap gap-1.5">
            {FORMATS.map((format) => (
              <Pressable
                key={format}
                role="button"
                onPress={() => formatSelection(format)}
                className="min-h-12 min-w-[30%] max-w-full grow items-center justify-center rounded-badge bg-info-fill px-2 active:opacity-70"
              >
                <AppText variant="label" color="info">
                  {t(`resources.formats.${format}`)}
                </AppText>
              </Pressable>
            ))}
          </View>
          <InputBox
            ref={inputRef}
            multiline
            aria-label={t('resources.sopText')}
            value={text}
            selection={forcedSelection}
            isInvalid={Boolean(error)}
            className="max-h-[260px] min-h-[200px]"
            onBlur={onBlur}
            onChangeText={(newText) => {
              setForcedSelection(undefined)
              onChange(newText)
            }}
            onSelectionChange={({ nativeEvent }) => {
              selectionRef.current = nativeEvent.selection
              setForcedSelection(undefined)
            }}
          />
        </>
      )}
    </Field>
  )
}

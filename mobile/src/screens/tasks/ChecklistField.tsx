import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { type Control, useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { TextField } from '../../components/forms/TextField'
import { IconButton } from '../../components/IconButton'
import { Section } from '../../components/Section'
import { MAX_CHECKLIST_LENGTH, type TaskFormValues } from './taskForm'

export function ChecklistField({ control }: { control: Control<TaskFormValues> }) {
  const { t } = useTranslation()
  // The default `keyName`, `id`, would hide the items' own ids.
  const { fields, append, remove } = useFieldArray({ control, name: 'checklist', keyName: 'key' })
  const [addedItemId, setAddedItemId] = useState<string>()
  const canAddItem = fields.length < MAX_CHECKLIST_LENGTH

  function addItem(): void {
    const id = randomUUID()
    setAddedItemId(id)
    append({ id, text: '' })
  }

  return (
    <Section title={t('tasks.checklist')}>
      <Card className="gap-3">
        {fields.map((item, index) => (
          <TextField
            key={item.key}
            control={control}
            name={`checklist.${index}.text`}
            label={t('tasks.form.item', { number: index + 1 })}
            autoFocus={item.id === addedItemId}
            action={
              <IconButton
                icon="close"
                variant="plain"
                accessibilityLabel={t('tasks.form.removeItem', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
        ))}
        {canAddItem && (
          <Button
            label={t('tasks.form.addItem')}
            icon="add"
            variant="tinted"
            isCompact
            onPress={addItem}
          />
        )}
      </Card>
    </Section>
  )
}

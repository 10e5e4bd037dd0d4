import { clsx } from 'clsx'
import { useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TeammateRead } from '../../api/generated/types.gen'
import { AppText } from '../../components/AppText'
import { Avatar } from '../../components/Avatar'
import { Button } from '../../components/Button'
import { Field, type FieldProps } from '../../components/forms/Field'
import { IconButton } from '../../components/IconButton'
import { OptionSheet } from '../../components/overlays/OptionSheet'
import { MAX_FIXED_FONT_SCALE, useIsNarrow } from '../../theme/fontScale'
import { swapItems } from './rotationOrder'

interface TurnOrderFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  teammates: TeammateRead[]
}

/** An ordered list of people. The field's value is their member ids. */
export function TurnOrderField<Values extends FieldValues>({
  control,
  name,
  label,
  teammates,
}: TurnOrderFieldProps<Values>) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name })
  const people = (value as string[]).flatMap((id) => teammates.filter((other) => other.id === id))
  const memberIds = people.map(({ id }) => id)
  const otherPeople = teammates.filter(({ id }) => !memberIds.includes(id))

  return (
    <Field label={label} error={error?.message} focusRef={ref}>
      {people.map((person, index) => (
        <View
          key={person.id}
          className={clsx(
            'flex-row flex-wrap items-center gap-x-2.5',
            index > 0 && 'border-t border-divider pt-2',
          )}
        >
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-info-fill">
            <AppText variant="label" color="info" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {index + 1}
            </AppText>
          </View>
          <AppText className="min-w-24 flex-1">{person.name}</AppText>
          <View className={clsx('-mr-2 ml-auto flex-row justify-end', isNarrow && 'w-full')}>
            <IconButton
              icon="arrow-up"
              variant="plain"
              accessibilityLabel={t('schedule.rotation.moveUp', { name: person.name })}
              isDisabled={index === 0}
              onPress={() => onChange(swapItems(memberIds, index, index - 1))}
            />
            <IconButton
              icon="arrow-down"
              variant="plain"
              accessibilityLabel={t('schedule.rotation.moveDown', { name: person.name })}
              isDisabled={index === people.length - 1}
              onPress={() => onChange(swapItems(memberIds, index, index + 1))}
            />
            <IconButton
              icon="remove-circle-outline"
              variant="plain"
              accessibilityLabel={t('schedule.rotation.removePerson', { name: person.name })}
              onPress={() => onChange(memberIds.filter((id) => id !== person.id))}
            />
          </View>
        </View>
      ))}
      {otherPeople.length > 0 && (
        <Button
          label={t('schedule.rotation.addPerson')}
          variant="tinted"
          icon="person-add"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <OptionSheet<string | null>
        isVisible={isPickerOpen}
        title={t('schedule.rotation.addPerson')}
        options={otherPeople.map((person) => ({
          value: person.id,
          label: person.name,
          leading: <Avatar person={person} size={40} />,
        }))}
        value={null}
        onSelect={(memberId) => onChange([...memberIds, memberId])}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  )
}

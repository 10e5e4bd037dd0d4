import { clsx } from 'clsx'
import { StyleSheet, View } from 'react-native'

import type { PersonRead } from '../api/generated/types.gen'
import { AVATAR_COLORS } from '../theme/tokens'
import { getInitials } from '../utils/text'
import { AppText } from './AppText'
import { RemoteImage } from './RemoteImage'

type Person = Pick<PersonRead, 'name' | 'photoUrl'>

const MAX_STACK_SIZE = 5

function pickColor(name: string): string {
  const hash = Array.from(name).reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 1009,
    0,
  )
  return AVATAR_COLORS[hash % AVATAR_COLORS.length]
}

export function Avatar({ person, size = 44 }: { person: Person; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: pickColor(person.name) }}
    >
      <AppText
        variant="label"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(person.name)}
      </AppText>
      {person.photoUrl && (
        <RemoteImage
          path={person.photoUrl}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

/** Shows the first five of `people`, overlapping. */
export function AvatarStack({ people }: { people: PersonRead[] }) {
  const shownPeople = people.slice(0, MAX_STACK_SIZE)
  return (
    <View
      role="img"
      accessible
      aria-label={shownPeople.map(({ name }) => name).join(', ')}
      className="flex-row"
    >
      {shownPeople.map((person, index) => (
        <View
          key={person.id}
          className={clsx('rounded-full border-2 border-surface', index > 0 && '-ml-2')}
        >
          <Avatar person={person} size={30} />
        </View>
      ))}
    </View>
  )
}

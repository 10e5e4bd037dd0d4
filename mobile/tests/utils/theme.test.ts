import { AVATAR_COLORS, type ColorName, PALETTES } from '../../src/theme/tokens'

const MINIMUM_CONTRAST = 4.5
const TONES = ['info', 'success', 'warning', 'danger', 'neutral'] as const
const TEXT_AND_BACKGROUND: [ColorName, ColorName][] = [
  ...TONES.map((tone): [ColorName, ColorName] => [tone, `${tone}-fill`]),
  ['secondary', 'surface'],
  ['secondary', 'backdrop-top'],
  ['secondary', 'glow'],
  ['link', 'surface'],
  ['link', 'glow'],
  ['white', 'primary-start'],
  ['white', 'alarm'],
]

function getLuminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(['light', 'dark'] as const)('%s palette', (scheme) => {
  test.each(TEXT_AND_BACKGROUND)('%s text is readable on %s', (text, background) => {
    expect(
      getContrast(PALETTES[scheme][text], PALETTES[scheme][background]),
    ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST)
  })
})

test.each(AVATAR_COLORS)('initials are readable on %s', (color) => {
  expect(getContrast('#FFFFFF', color)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST)
})

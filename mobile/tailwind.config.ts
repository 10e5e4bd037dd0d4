import type { Config } from 'tailwindcss'

import { FONT_FAMILIES, PALETTES, RADII } from './src/theme/tokens'

export default {
  content: { relative: true, files: ['./src/**/*.tsx', './dev/*.tsx', './dev/fakes/*.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no typed export
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: FONT_FAMILIES,
    extend: { borderRadius: RADII },
  },
  corePlugins: {
    // Each weight is its own font family, which `font-bold` and its siblings select.
    fontWeight: false,
    // A browser-only reset, which would make the preview differ from the phone.
    preflight: false,
  },
} satisfies Config

import type { Config } from 'tailwindcss';

import { PALETTES } from './src/ui/theme/colors';
import { FONT_FAMILIES, RADII, SPACING, TEXT_SIZES } from './src/ui/theme/tokens';

function mapValues<Value, Result>(
  record: Record<string, Value>,
  transform: (value: Value, key: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value, key)]));
}

export default {
  content: { relative: true, files: ['./src/**/*.tsx', '!./src/**/*.test.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is not a module.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // react-native-web has its own reset, and Preflight would override placeholderTextColor in the preview.
  corePlugins: { preflight: false },
  theme: {
    colors: mapValues(PALETTES.light, (_value, name) => `var(--color-${name})`),
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(TEXT_SIZES, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      spacing: mapValues(SPACING, (length) => `${length}px`),
      borderRadius: mapValues(RADII, (length) => `${length}px`),
    },
  },
} satisfies Config;

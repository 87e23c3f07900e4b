import { PALETTES } from './colors';

const SURFACES = ['background', 'card', 'cardInset'];
const TONES = [
  'danger',
  'warning',
  'info',
  'neutral',
  'severity0',
  'severity1',
  'severity2',
  'severity3',
  'severity4',
];

const TEXT_ON_FILL = [
  ...['text', 'textSecondary', 'brand', 'destructive'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ...TONES.map((tone) => [`${tone}Text`, `${tone}Fill`]),
  ...['tabBar', 'heroStart', 'heroEnd'].map((fill) => ['tabInactive', fill]),
  ...['brand', 'seriesBlue', 'seriesViolet'].map((text) => [text, 'ecgPaper']),
  ['onBrand', 'brand'],
  ['brand', 'brandTint'],
  ['white', 'destructiveFill'],
];

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))('%s palette', (_themeName, palette) => {
  it.each(TEXT_ON_FILL)('has a contrast of at least 4.5 for %s on %s', (text, fill) => {
    const luminances = [palette[text], palette[fill]].map((color) => calculateLuminance(color) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});

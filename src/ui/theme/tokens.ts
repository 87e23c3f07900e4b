// Lengths are density-independent pixels. tailwind.config.ts turns these tokens into class names.

/** Each weight is its own family, because Android does not select a static font by fontWeight. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
  // Not "mono": on phones, NativeWind's preset overrides that name with a system font.
  figure: 'IBMPlexMono_600SemiBold',
};

export const TEXT_SIZES = {
  tab: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 13, lineHeight: 18 },
  detail: { fontSize: 14, lineHeight: 19 },
  body: { fontSize: 15, lineHeight: 22 },
  row: { fontSize: 16, lineHeight: 22 },
  field: { fontSize: 18, lineHeight: 22 },
  figure: { fontSize: 22, lineHeight: 28 },
  title: { fontSize: 28, lineHeight: 34 },
  display: { fontSize: 36, lineHeight: 40 },
};

export const SPACING = {
  margin: 18,
  card: 14,
  gap: 12,
  control: 48,
  target: 44,
  /** The height by which the tab bar's rounded top covers the screen above it. */
  tabOverlap: 20,
  maxContent: 560,
};

export const RADII = { tile: 10, field: 14, card: 20, hero: 24, sheet: 28 };

export const SHADOWS = {
  card: '0 4px 12px #122A230F',
  overlay: '0 12px 28px #122A231A',
};

export const DURATIONS_MS = { press: 120, row: 180, toast: 220, ring: 550 };
export const PRESSED_SCALE = 0.97;

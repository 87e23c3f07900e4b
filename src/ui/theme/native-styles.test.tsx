import { render, screen } from 'nativewind/test';
import { useColorScheme } from 'react-native';

import tailwindConfig from '../../../tailwind.config';
import { AppText } from '../app-text';
import { Card } from '../layout/card';

import { PALETTES } from './colors';
import { ThemeRoot } from './theme-root';
import { FONT_FAMILIES, SHADOWS } from './tokens';

// Other screen tests ignore className. These compile it with NativeWind's phone pipeline, which differs from the preview's.

function renderWithStyles(element) {
  const safelist = [{ pattern: /^(font|bg|rounded)-/ }, 'text-detail', 'px-card'];
  return render(<ThemeRoot>{element}</ThemeRoot>, { config: { ...tailwindConfig, safelist } });
}

it.each([
  ['body', 'regular'],
  ['bodyStrong', 'strong'],
  ['heading', 'heavy'],
  ['figure', 'figure'],
])('sets the %s variant in the bundled %s font', async (variant, fontName) => {
  await renderWithStyles(<AppText variant={variant}>text</AppText>);
  expect(screen.getByText('text')).toHaveStyle({ fontFamily: FONT_FAMILIES[fontName] });
});

it('combines class names with inline text styles', async () => {
  await renderWithStyles(<AppText variant="arithmetic">text</AppText>);
  expect(screen.getByText('text')).toHaveStyle({ fontSize: 14, fontVariant: ['tabular-nums'] });
});

it.each(['light', 'dark'])('resolves the colour variables of the %s theme', async (themeName) => {
  jest.mocked(useColorScheme).mockReturnValue(themeName);
  await renderWithStyles(<Card testID="card" />);
  expect(screen.getByTestId('card')).toHaveStyle({
    backgroundColor: PALETTES[themeName].card,
    borderRadius: 20,
    paddingLeft: 14,
    boxShadow: SHADOWS.card,
  });
});

import './global.css';

import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useColorScheme, View } from 'react-native';

import { type Palette, PALETTES, type ThemeName } from './colors';

const ThemeContext = createContext<ThemeName>('light');

function createColorVariables(palette: Palette): Record<string, string> {
  return vars(Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value])));
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

/** Supplies the palette of the system theme to class names and to useThemeColors. */
export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themeName}>
      <View className="flex-1" style={COLOR_VARIABLES[themeName]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useThemeColors(): Palette {
  return PALETTES[useThemeName()];
}

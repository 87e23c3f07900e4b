import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { isDisclaimerAccepted } from '@/domain/settings';
import { useAppSelector } from '@/store/hooks';
import { useAreFontsSettled } from '@/ui/theme/fonts';
import { useThemeColors, useThemeName } from '@/ui/theme/theme-root';
import { UiProviders } from '@/ui/ui-providers';

import { useStaleInputTimeout } from '../forms/use-stale-input-timeout';

function RootStack(): ReactElement {
  const isAccepted = useAppSelector((state) => isDisclaimerAccepted(state.settings.values));
  const { background } = useThemeColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isAccepted}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="drug-picker" options={{ presentation: 'transparentModal' }} />
          <Stack.Screen name="[...unmatched]" />
        </Stack.Protected>
        <Stack.Protected guard={!isAccepted}>
          <Stack.Screen name="notice" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement | null {
  const areFontsSettled = useAreFontsSettled();
  const areSettingsLoaded = useAppSelector((state) => state.settings.isLoaded);
  useStaleInputTimeout();

  if (!areFontsSettled || !areSettingsLoaded) return null;
  return (
    <UiProviders>
      <StatusBar style="auto" />
      <RootStack />
    </UiProviders>
  );
}

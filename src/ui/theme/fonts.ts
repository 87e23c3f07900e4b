// One import per weight: the package indexes would bundle every weight.
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync, useFonts } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.strong]: Inter_600SemiBold,
  [FONT_FAMILIES.heavy]: Inter_800ExtraBold,
  [FONT_FAMILIES.figure]: IBMPlexMono_600SemiBold,
};

/** useAreFontsSettled reports the outcome of this load. */
export function preloadFonts(): void {
  loadAsync(FONT_ASSETS).catch(() => undefined);
}

/** True after loading has succeeded or failed. After a failure, text uses the system font. */
export function useAreFontsSettled(): boolean {
  const [areFontsLoaded, error] = useFonts(FONT_ASSETS);
  return areFontsLoaded || error !== null;
}

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Puts the tab's first screen under a deep-linked one, so that Back always has a destination. */
export const STACK_SETTINGS = { anchor: 'index' };

export function StackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }} />;
}

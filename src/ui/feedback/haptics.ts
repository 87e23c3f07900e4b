import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function playLightHaptic(): void {
  // On Android, impactAsync requires the VIBRATE permission. Context_Click needs none, at any API level.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
  else void impactAsync(ImpactFeedbackStyle.Light);
}

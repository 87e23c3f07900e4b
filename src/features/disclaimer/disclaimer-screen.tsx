import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { APP_NAME, APP_TAGLINE } from '@/content/disclaimer';
import { useAppDispatch } from '@/store/hooks';
import { acceptDisclaimer } from '@/store/settings/settings-thunks';
import { AppText } from '@/ui/app-text';
import { Button } from '@/ui/controls/button';
import { MAX_TITLE_FONT_SCALE, Screen } from '@/ui/layout/screen';
import { Logo } from '@/ui/logo';
import { SPACING } from '@/ui/theme/tokens';

import { DisclaimerCard } from './disclaimer-card';
import { ReviewStatus } from './review-status';

export function DisclaimerScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollView
        tabIndex={0}
        contentContainerClassName="w-full max-w-maxContent grow justify-center gap-4 self-center p-margin"
      >
        <View className="mb-2 items-center">
          <Logo size={84} />
          <AppText
            role="heading"
            variant="screenTitle"
            color="brand"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="mb-1 mt-2.5"
          >
            {APP_NAME}
          </AppText>
          <AppText color="textSecondary" className="text-center">
            {APP_TAGLINE}
          </AppText>
        </View>
        <DisclaimerCard />
        <ReviewStatus isCentered />
      </ScrollView>
      <View
        className="border-t border-border bg-card px-margin pt-gap"
        style={{ paddingBottom: insets.bottom + SPACING.gap }}
      >
        <Button title="I understand" onPress={() => dispatch(acceptDisclaimer())} />
      </View>
    </Screen>
  );
}

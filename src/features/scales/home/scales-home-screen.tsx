import type { ReactElement } from 'react';
import { View } from 'react-native';

import { APP_NAME } from '@/content/disclaimer';
import { SCALE_IDS } from '@/content/scales';
import { useAppSelector } from '@/store/hooks';
import { AppText, Caption } from '@/ui/app-text';
import { Icon } from '@/ui/icon';
import { Screen } from '@/ui/layout/screen';
import { ScrollPage } from '@/ui/layout/scroll-page';
import { Logo } from '@/ui/logo';

import { UnreadableHistoryBanner } from '../../history/unreadable-history-banner';

import { ScaleCard } from './scale-card';

export function ScalesHomeScreen(): ReactElement {
  const isHistoryEnabled = useAppSelector((state) => state.settings.values.historyEnabled);
  return (
    <Screen>
      <ScrollPage>
        <View className="flex-row items-center gap-2">
          <Logo size={28} />
          <AppText variant="rowHeavy" color="brand">
            {APP_NAME}
          </AppText>
        </View>
        <View>
          <AppText role="heading" variant="screenTitle">
            Scales
          </AppText>
          <AppText color="textSecondary">Score item by item and follow change over time.</AppText>
        </View>
        <UnreadableHistoryBanner />
        {SCALE_IDS.map((scaleId) => (
          <ScaleCard key={scaleId} scaleId={scaleId} />
        ))}
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="lock" color="textSecondary" size={15} />
          <Caption className="shrink">
            {isHistoryEnabled ? 'Scores stay on this phone' : 'History is off. New scores are not saved.'}
          </Caption>
        </View>
      </ScrollPage>
    </Screen>
  );
}

import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { APP_NAME } from '@/content/disclaimer';
import { MODULES } from '@/content/modules';
import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/layout/card';
import { Divider, ListCard } from '@/ui/layout/list-card';
import { ButtonRow } from '@/ui/layout/list-row';
import { TabScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Logo } from '@/ui/logo';

import { DisclaimerCard } from '../disclaimer/disclaimer-card';
import { ReviewStatus } from '../disclaimer/review-status';
import { UnreadableHistoryBanner } from '../history/unreadable-history-banner';
import { TABS } from '../navigation/tabs';

import { SettingsCard } from './settings-card';

export function AboutScreen(): ReactElement {
  return (
    <TabScreen title="About" icon="info">
      <Card className="gap-2.5">
        <View className="flex-row items-center gap-gap">
          <Logo size={48} />
          <View className="flex-1">
            <AppText variant="rowHeavy">{APP_NAME}</AppText>
            <AppText variant="detail" color="textSecondary">
              Version {Constants.expoConfig?.version}
            </AppText>
          </View>
        </View>
        <Divider />
        <ReviewStatus />
      </Card>
      <Section title="Settings">
        <UnreadableHistoryBanner />
        <SettingsCard />
      </Section>
      <Section title="Sources and limitations">
        <ListCard>
          {MODULES.map(({ id, name }) => (
            <ButtonRow
              key={id}
              icon={TABS[id].icon}
              title={name}
              onPress={() => router.navigate(`/about/${id}`)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Disclaimer and privacy">
        <DisclaimerCard />
      </Section>
    </TabScreen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MODULES } from '@/content/modules';
import { Card } from '@/ui/layout/card';
import { StackScreen } from '@/ui/layout/screen';
import { ScrollPage } from '@/ui/layout/scroll-page';

import { ReviewStatus } from '../disclaimer/review-status';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { ReferenceSections } from '../results/reference-sections';

export function ModuleSourcesScreen(): ReactElement {
  const { moduleId } = useLocalSearchParams();
  const contentModule = MODULES.find(({ id }) => id === moduleId);
  if (!contentModule) return <NotFoundScreen />;

  return (
    <StackScreen title={contentModule.name}>
      <ScrollPage>
        <Card>
          <ReviewStatus />
        </Card>
        <ReferenceSections references={contentModule.references} />
      </ScrollPage>
    </StackScreen>
  );
}

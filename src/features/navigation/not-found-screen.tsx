import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/feedback/empty-state';
import { Card } from '@/ui/layout/card';
import { StackScreen } from '@/ui/layout/screen';
import { ScrollPage } from '@/ui/layout/scroll-page';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'This screen does not exist',
  message = 'The link may be mistyped or out of date.',
}: NotFoundScreenProps): ReactElement {
  return (
    <StackScreen title="Not found">
      <ScrollPage>
        <Card>
          <EmptyState icon="search" title={title} message={message}>
            <Button title="Go back" onPress={() => router.back()} />
          </EmptyState>
        </Card>
      </ScrollPage>
    </StackScreen>
  );
}

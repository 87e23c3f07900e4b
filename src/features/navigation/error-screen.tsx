import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { clearForm, FORM_IDS } from '@/store/forms/form-actions';
import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/controls/button';
import { EmptyState } from '@/ui/feedback/empty-state';
import { Card } from '@/ui/layout/card';
import { Screen } from '@/ui/layout/screen';
import { ThemeRoot } from '@/ui/theme/theme-root';

/** Replaces the root layout after a render error, so it supplies its own ThemeRoot. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const dispatch = useAppDispatch();

  function clearFormsAndRetry(): void {
    FORM_IDS.forEach((formId) => dispatch(clearForm(formId)));
    void retry();
  }

  return (
    <ThemeRoot>
      <Screen>
        <ScrollView contentContainerClassName="grow justify-center px-margin pb-12">
          <Card>
            <EmptyState
              icon="warning"
              title="Something went wrong"
              message="This screen could not be shown. Your saved scores are not affected."
            >
              <Button title="Try again" onPress={retry} />
              <Button title="Clear inputs and try again" variant="secondary" onPress={clearFormsAndRetry} />
            </EmptyState>
          </Card>
        </ScrollView>
      </Screen>
    </ThemeRoot>
  );
}

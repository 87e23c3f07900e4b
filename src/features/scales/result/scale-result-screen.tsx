import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type ScaleId, SCALES } from '@/content/scales';
import { clearForm } from '@/store/forms/form-actions';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { Button } from '@/ui/controls/button';
import { TextButton } from '@/ui/controls/text-button';
import { EmptyState } from '@/ui/feedback/empty-state';
import { Card } from '@/ui/layout/card';
import { StackScreen } from '@/ui/layout/screen';
import { ScrollPage } from '@/ui/layout/scroll-page';

import { StaleInputPrompt } from '../../forms/stale-input-prompt';
import { SaveEntryButton } from '../../history/save-entry-button';

import { ScaleResultView } from './scale-result-view';

export function ScaleResultScreen({ scaleId }: { scaleId: ScaleId }): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  // Read once, so that the result stays visible during the transition after New has cleared the form.
  const [entry] = useState(() => store.getState().scaleForms[scaleId].scoredEntry);

  function openForm(): void {
    router.dismissTo(`/scales/${scaleId}`);
  }

  function openEmptyForm(): void {
    dispatch(clearForm(scaleId));
    openForm();
  }

  return (
    <StackScreen
      title={`${SCALES[scaleId].name} result`}
      action={entry && <TextButton title="New" onPress={openEmptyForm} />}
    >
      <ScrollPage>
        {entry ? (
          <>
            <StaleInputPrompt formId={scaleId} onCleared={openForm} />
            <ScaleResultView entry={entry} historyAction={<SaveEntryButton entry={entry} />} />
          </>
        ) : (
          <Card>
            <EmptyState
              icon="checklist"
              title="Nothing scored yet"
              message="Answer every item, then tap Score."
            >
              <Button title="Open the form" onPress={openForm} />
            </EmptyState>
          </Card>
        )}
      </ScrollPage>
    </StackScreen>
  );
}

import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { clearForm, type FormId } from '@/store/forms/form-actions';
import { keepForm } from '@/store/forms/stale-forms-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button, ButtonGroup } from '@/ui/controls/button';
import { Banner } from '@/ui/feedback/banner';
import { usePageScrollRef } from '@/ui/layout/scroll-page';

interface StaleInputPromptProps {
  formId: FormId;
  onCleared?: () => void;
}

/** Belongs at the top of a ScrollPage, which it scrolls to the top when it appears. */
export function StaleInputPrompt({ formId, onCleared }: StaleInputPromptProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const scrollRef = usePageScrollRef();
  const isStale = useAppSelector((state) => state.staleForms[formId] ?? false);
  const isVisible = useIsFocused() && isStale;
  useEffect(() => {
    if (isVisible) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isVisible, scrollRef]);

  function clearValues(): void {
    dispatch(clearForm(formId));
    onCleared?.();
  }

  if (!isVisible) return null;
  return (
    <Banner
      tone="warning"
      title="These values were entered earlier"
      detail="Check that they are for this patient."
    >
      <ButtonGroup>
        <Button title="Keep" variant="secondary" onPress={() => dispatch(keepForm(formId))} />
        <Button title="Clear" onPress={clearValues} />
      </ButtonGroup>
    </Banner>
  );
}

import type { ReactElement } from 'react';

import { clearForm, type FormId } from '@/store/forms/form-actions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { TextButton } from '@/ui/controls/text-button';

/** Hidden while StaleInputPrompt offers the same action. */
export function ClearFormButton({ formId }: { formId: FormId }): ReactElement | null {
  const dispatch = useAppDispatch();
  const isStale = useAppSelector((state) => state.staleForms[formId]);
  return isStale ? null : <TextButton title="Clear" onPress={() => dispatch(clearForm(formId))} />;
}

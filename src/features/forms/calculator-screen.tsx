import type { PropsWithChildren, ReactElement } from 'react';

import type { FormId } from '@/store/forms/form-actions';
import type { IconName } from '@/ui/icon-paths';
import { TabScreen } from '@/ui/layout/screen';

import { ClearFormButton } from './clear-form-button';
import { StaleInputPrompt } from './stale-input-prompt';

interface CalculatorScreenProps extends PropsWithChildren {
  formId: FormId;
  title: string;
  icon: IconName;
}

/** Only its children should subscribe to the form, so that a keystroke does not render the scroll view. */
export function CalculatorScreen({ formId, title, icon, children }: CalculatorScreenProps): ReactElement {
  return (
    <TabScreen title={title} icon={icon} action={<ClearFormButton formId={formId} />}>
      <StaleInputPrompt formId={formId} />
      {children}
    </TabScreen>
  );
}

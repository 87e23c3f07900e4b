import type { ReactElement } from 'react';

import { Caption } from '../app-text';
import { useAnnouncement } from '../feedback/use-announcement';

export function FieldErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Caption role="alert" color="destructive">
      {message}
    </Caption>
  );
}

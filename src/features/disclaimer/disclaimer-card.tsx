import type { ReactElement } from 'react';

import { DISCLAIMER } from '@/content/disclaimer';
import { AppText } from '@/ui/app-text';
import type { IconName } from '@/ui/icon-paths';
import { ListCard } from '@/ui/layout/list-card';
import { TextRow } from '@/ui/layout/text-row';

const STATEMENTS: { icon: IconName; title: string; text: string }[] = [
  { icon: 'book', ...DISCLAIMER.purpose },
  { icon: 'warning', ...DISCLAIMER.scope },
  { icon: 'lock', ...DISCLAIMER.privacy },
];

export function DisclaimerCard(): ReactElement {
  return (
    <ListCard>
      {STATEMENTS.map(({ icon, title, text }) => (
        <TextRow key={title} icon={icon} title={title}>
          <AppText color="textSecondary">{text}</AppText>
        </TextRow>
      ))}
    </ListCard>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REVIEW_DATE, REVIEW_STATUS } from '@/content/review';
import { formatDay } from '@/domain/dates';
import { AppText, Caption } from '@/ui/app-text';

export function ReviewStatus({ isCentered = false }: { isCentered?: boolean }): ReactElement {
  const alignmentClass = isCentered ? 'text-center' : '';
  return (
    <View>
      <AppText variant="captionStrong" className={alignmentClass}>
        Last clinically reviewed {formatDay(REVIEW_DATE)}
      </AppText>
      <Caption className={alignmentClass}>{REVIEW_STATUS}</Caption>
    </View>
  );
}

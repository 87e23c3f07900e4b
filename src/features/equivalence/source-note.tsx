import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DrugRecord } from '@/content/drugs';
import { Caption } from '@/ui/app-text';
import { Icon } from '@/ui/icon';

export function SourceNote({ drug }: { drug: DrugRecord }): ReactElement | null {
  if (drug.sourceNote === '') return null;
  return (
    <View className="flex-row gap-2 rounded-field bg-neutralFill p-2.5">
      <Icon name="info" color="neutralText" size={18} />
      <Caption color="text" className="flex-1">
        {drug.sourceNote}
      </Caption>
    </View>
  );
}

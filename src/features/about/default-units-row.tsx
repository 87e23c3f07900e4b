import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { UnitSystem } from '@/domain/settings';
import { SegmentedControl } from '@/ui/controls/segmented-control';
import { ListRow } from '@/ui/layout/list-row';
import { useIsCompactLayout } from '@/ui/layout/use-layout';

import { UNIT_OPTIONS } from '../bmi/unit-options';

interface DefaultUnitsRowProps {
  units: UnitSystem;
  onSelect: (units: UnitSystem) => void;
}

export function DefaultUnitsRow({ units, onSelect }: DefaultUnitsRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const control = (
    <SegmentedControl
      accessibleName="Default units"
      options={UNIT_OPTIONS}
      selectedValue={units}
      onSelect={onSelect}
    />
  );
  return (
    <>
      <ListRow icon="weightScale" title="Default units">
        {!isCompact && <View className="w-1/2">{control}</View>}
      </ListRow>
      {isCompact && <View className="pb-gap">{control}</View>}
    </>
  );
}

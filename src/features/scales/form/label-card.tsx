import type { ReactElement } from 'react';

import type { ScaleId } from '@/content/scales';
import { MAX_LABEL_LENGTH } from '@/domain/scales/scale-entry';
import { getSeriesKey } from '@/domain/scales/trend-series';
import { updateScaleForm } from '@/store/forms/scale-forms-slice';
import { selectRecentLabels } from '@/store/history/history-selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Caption, Label } from '@/ui/app-text';
import { OptionChips } from '@/ui/controls/option-chips';
import { InputBox } from '@/ui/fields/input-box';
import { Card } from '@/ui/layout/card';

export function LabelCard({ scaleId }: { scaleId: ScaleId }): ReactElement {
  const dispatch = useAppDispatch();
  const labelText = useAppSelector((state) => state.scaleForms[scaleId].values.labelText);
  const recentLabels = useAppSelector(selectRecentLabels);

  function setLabelText(text: string): void {
    dispatch(updateScaleForm({ scaleId, changes: { labelText: text } }));
  }

  return (
    <Card className="gap-1.5">
      <Label aria-hidden>Label · optional</Label>
      <InputBox
        aria-label="Label, optional"
        placeholder="no names or identifiers"
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
        value={labelText}
        onChangeText={setLabelText}
      />
      {recentLabels.length > 0 && (
        <OptionChips
          accessibleName="Recent labels"
          options={recentLabels.map((label) => ({ value: label, title: label }))}
          selectedValue={
            recentLabels.find((label) => getSeriesKey(label) === getSeriesKey(labelText)) ?? null
          }
          onSelect={setLabelText}
        />
      )}
      <Caption>Saved scores with the same label form one trend. The label is never copied or shared.</Caption>
    </Card>
  );
}

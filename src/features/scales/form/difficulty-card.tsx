import type { ReactElement } from 'react';

import { DIFFICULTY_OPTIONS, DIFFICULTY_QUESTION } from '@/content/scales';
import { updateScaleForm } from '@/store/forms/scale-forms-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { AppText, Caption, Label } from '@/ui/app-text';
import { OptionChips } from '@/ui/controls/option-chips';
import { Card } from '@/ui/layout/card';

const OPTIONS = DIFFICULTY_OPTIONS.map((title, value) => ({ value, title }));

export function DifficultyCard(): ReactElement {
  const dispatch = useAppDispatch();
  const difficulty = useAppSelector((state) => state.scaleForms.PHQ9.values.difficulty);

  function toggleDifficulty(optionIndex: number): void {
    dispatch(
      updateScaleForm({
        scaleId: 'PHQ9',
        changes: { difficulty: optionIndex === difficulty ? null : optionIndex },
      }),
    );
  }

  return (
    <Card className="gap-1.5">
      <Label>Optional · not scored</Label>
      <AppText variant="bodyStrong">{DIFFICULTY_QUESTION}</AppText>
      <OptionChips
        accessibleName={DIFFICULTY_QUESTION}
        options={OPTIONS}
        selectedValue={difficulty}
        onSelect={toggleDifficulty}
      />
      {difficulty !== null && <Caption>Tap the answer again to remove it.</Caption>}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ANCHORS, type ScaleId } from '@/content/scales';
import { setAnswer } from '@/store/forms/scale-forms-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/layout/card';
import { useIsCompactLayout } from '@/ui/layout/use-layout';

/** "More than half the days" needs a wider button to fit on two lines. */
const LONGEST_ANCHOR_SCORE = 2;

interface AnchorButtonProps {
  score: number;
  anchor: string;
  isChecked: boolean;
  isCompact: boolean;
  onSelect: (score: number) => void;
}

interface ItemCardProps {
  scaleId: ScaleId;
  itemIndex: number;
  text: string;
  onFirstAnswer: (itemIndex: number) => void;
}

function AnchorButton({ score, anchor, isChecked, isCompact, onSelect }: AnchorButtonProps): ReactElement {
  const singleRowWidthClass = score === LONGEST_ANCHOR_SCORE ? 'w-[28%]' : 'flex-1';
  const widthClasses = isCompact ? 'grow basis-[45%]' : singleRowWidthClass;
  const stateClasses = isChecked ? 'border-brand bg-brand' : 'border-border bg-cardInset';
  return (
    <Pressable
      role="radio"
      aria-label={`${score} ${anchor}`}
      aria-checked={isChecked}
      className={`items-center rounded-field border px-1 py-1.5 active:opacity-70 ${widthClasses} ${stateClasses}`}
      onPress={() => onSelect(score)}
    >
      <AppText variant="smallFigure" color={isChecked ? 'onBrand' : 'text'}>
        {score}
      </AppText>
      <AppText variant="small" color={isChecked ? 'onBrand' : 'textSecondary'} className="text-center">
        {anchor}
      </AppText>
    </Pressable>
  );
}

/** Selects only its own answer from the store, so that a tap does not render the other items. */
export function ItemCard({ scaleId, itemIndex, text, onFirstAnswer }: ItemCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactLayout();
  const answer = useAppSelector((state) => state.scaleForms[scaleId].values.answers[itemIndex]);
  const isCurrent = useAppSelector(
    (state) => state.scaleForms[scaleId].values.answers.indexOf(null) === itemIndex,
  );

  function selectScore(score: number): void {
    dispatch(setAnswer({ scaleId, itemIndex, score }));
    if (answer === null) onFirstAnswer(itemIndex);
  }

  return (
    <Card isOutlined={isCurrent} className="gap-2.5">
      <View accessible className="flex-row gap-2">
        <AppText variant="rowStrong" color="textSecondary">
          {itemIndex + 1}
        </AppText>
        <AppText variant="rowStrong" className="flex-1">
          {text}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={text} className="flex-row flex-wrap gap-1.5">
        {ANCHORS.map((anchor, score) => (
          <AnchorButton
            key={anchor}
            score={score}
            anchor={anchor}
            isChecked={answer === score}
            isCompact={isCompact}
            onSelect={selectScore}
          />
        ))}
      </View>
    </Card>
  );
}

import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScaleId } from '@/content/scales';
import { sumAnswers } from '@/domain/scales/score-scale';
import { scoreForm } from '@/store/forms/scale-forms-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Caption } from '@/ui/app-text';
import { Button } from '@/ui/controls/button';
import { TextButton } from '@/ui/controls/text-button';
import { playLightHaptic } from '@/ui/feedback/haptics';
import { useIsCompactLayout } from '@/ui/layout/use-layout';
import { Figure } from '@/ui/results/figure';

interface FormFooterProps {
  scaleId: ScaleId;
  onGoToItem: (itemIndex: number) => void;
}

export function FormFooter({ scaleId, onGoToItem }: FormFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactLayout();
  const answers = useAppSelector((state) => state.scaleForms[scaleId].values.answers);
  const firstUnansweredIndex = answers.indexOf(null);
  const isComplete = firstUnansweredIndex === -1;
  const progressText = `${answers.filter((answer) => answer !== null).length} of ${answers.length} answered`;

  function openResult(): void {
    dispatch(scoreForm({ scaleId, id: randomUUID(), createdAt: new Date().toISOString() }));
    playLightHaptic();
    router.navigate(`/scales/${scaleId}/result`);
  }

  return (
    <View className="border-t border-border bg-card px-margin pb-tabOverlap pt-gap">
      <View accessible role="img" aria-label={progressText} className="mb-1.5 flex-row gap-1">
        {answers.map((answer, itemIndex) => (
          <View
            key={itemIndex}
            className={`h-1 flex-1 rounded-full ${answer === null ? 'bg-border' : 'bg-brand'}`}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Figure text={String(sumAnswers(answers))} caption="running total" />
          <View className="-mt-3 min-h-target flex-row flex-wrap content-center items-center gap-x-2">
            {(isComplete || !isCompact) && <Caption aria-hidden>{progressText}</Caption>}
            {!isComplete && (
              <TextButton
                isSmall
                title={`Go to item ${firstUnansweredIndex + 1}`}
                onPress={() => onGoToItem(firstUnansweredIndex)}
              />
            )}
          </View>
        </View>
        <View className="mb-1 min-w-[34%]">
          <Button title="Score" isDisabled={!isComplete} onPress={openResult} />
        </View>
      </View>
    </View>
  );
}

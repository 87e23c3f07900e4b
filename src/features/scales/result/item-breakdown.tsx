import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScaleResult } from '@/domain/scales/score-scale';
import { AppText, Caption } from '@/ui/app-text';
import { ListCard } from '@/ui/layout/list-card';
import { Section } from '@/ui/layout/section';

export function ItemBreakdown({ result }: { result: ScaleResult }): ReactElement {
  return (
    <Section title="Item breakdown">
      <ListCard>
        {result.items.map(({ text, score, anchor }, itemIndex) => (
          <View key={text} accessible className="flex-row items-center gap-2.5 py-2.5">
            <AppText variant="arithmetic" color="textSecondary">
              {itemIndex + 1}
            </AppText>
            <View className="flex-1">
              <AppText variant="detail">{text}</AppText>
              <Caption>{anchor}</Caption>
            </View>
            <AppText variant="smallFigure">{score}</AppText>
          </View>
        ))}
        {result.difficultyText !== null && (
          <View accessible className="py-2.5">
            <AppText variant="detail">Difficulty (not scored)</AppText>
            <Caption>{result.difficultyText}</Caption>
          </View>
        )}
      </ListCard>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ScaleId, SCALES } from '@/content/scales';
import { AppText } from '@/ui/app-text';
import { StackScreen } from '@/ui/layout/screen';
import { ScrollPage } from '@/ui/layout/scroll-page';

import { ClearFormButton } from '../../forms/clear-form-button';
import { StaleInputPrompt } from '../../forms/stale-input-prompt';

import { DifficultyCard } from './difficulty-card';
import { FormFooter } from './form-footer';
import { Item9FormBanner } from './item-9-form-banner';
import { ItemCard } from './item-card';
import { LabelCard } from './label-card';
import { useItemScrolling } from './use-item-scrolling';

export function ScaleFormScreen({ scaleId }: { scaleId: ScaleId }): ReactElement {
  const { name, instruction, items } = SCALES[scaleId];
  const { scrollRef, recordOffset, scrollToItem, scrollToNextItem } = useItemScrolling(scaleId);

  return (
    <StackScreen title={name} action={<ClearFormButton formId={scaleId} />}>
      <ScrollPage scrollRef={scrollRef}>
        <StaleInputPrompt formId={scaleId} />
        <AppText color="textSecondary">{instruction}</AppText>
        {items.map((text, itemIndex) => (
          <View key={text} onLayout={(event) => recordOffset(itemIndex, event)}>
            <ItemCard scaleId={scaleId} itemIndex={itemIndex} text={text} onFirstAnswer={scrollToNextItem} />
          </View>
        ))}
        <View className="gap-gap" onLayout={(event) => recordOffset(items.length, event)}>
          <Item9FormBanner scaleId={scaleId} />
          {scaleId === 'PHQ9' && <DifficultyCard />}
          <LabelCard scaleId={scaleId} />
        </View>
      </ScrollPage>
      <FormFooter scaleId={scaleId} onGoToItem={scrollToItem} />
    </StackScreen>
  );
}

import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScaleId } from '@/content/scales';
import { useAppSelector, useAppStore } from '@/store/hooks';
import type { PageScrollRef } from '@/ui/layout/scroll-page';

/** The height that stays visible above a scrolled-to item: enough for the previous item's answer. */
const PRECEDING_HEIGHT = 100;

/** An itemIndex equal to the item count denotes the optional section after the last item. */
interface ItemScrolling {
  scrollRef: PageScrollRef;
  recordOffset: (itemIndex: number, event: LayoutChangeEvent) => void;
  scrollToItem: (itemIndex: number) => void;
  scrollToNextItem: (answeredIndex: number) => void;
}

export function useItemScrolling(scaleId: ScaleId): ItemScrolling {
  const store = useAppStore();
  const scrollRef: PageScrollRef = useRef(null);
  const offsetsRef = useRef<number[]>([]);
  const isAnimated = !useReducedMotion();

  const isUnanswered = useAppSelector((state) =>
    state.scaleForms[scaleId].values.answers.every((answer) => answer === null),
  );
  useEffect(() => {
    if (isUnanswered) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isUnanswered]);

  function recordOffset(itemIndex: number, event: LayoutChangeEvent): void {
    offsetsRef.current[itemIndex] = event.nativeEvent.layout.y;
  }

  function scrollToItem(itemIndex: number): void {
    const offset = (offsetsRef.current[itemIndex] ?? 0) - PRECEDING_HEIGHT;
    scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: isAnimated });
  }

  // Only forwards: returning to a skipped item would scroll the item 9 banner out of view.
  function scrollToNextItem(answeredIndex: number): void {
    const { answers } = store.getState().scaleForms[scaleId].values;
    const nextIndex = answers.indexOf(null, answeredIndex);
    scrollToItem(nextIndex === -1 ? answers.length : nextIndex);
  }

  return { scrollRef, recordOffset, scrollToItem, scrollToNextItem };
}

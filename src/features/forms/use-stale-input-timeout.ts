import { useEffect } from 'react';
import { AppState } from 'react-native';

import { markFilledFormsStale } from '@/store/forms/form-thunks';
import { useAppDispatch } from '@/store/hooks';

const STALE_INPUT_TIMEOUT_MS = 10 * 60 * 1000;

/** Marks every filled form as stale when the app returns after STALE_INPUT_TIMEOUT_MS in the background. */
export function useStaleInputTimeout(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    // Timers are suspended in the background, so the interval is measured with the wall clock.
    let inactiveSinceMs: number | null = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        inactiveSinceMs = inactiveSinceMs ?? Date.now();
        return;
      }
      if (inactiveSinceMs !== null && Date.now() - inactiveSinceMs >= STALE_INPUT_TIMEOUT_MS) {
        dispatch(markFilledFormsStale());
      }
      inactiveSinceMs = null;
    });
    return () => subscription.remove();
  }, [dispatch]);
}

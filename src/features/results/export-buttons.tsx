import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Keyboard, Share, View } from 'react-native';

import { Button, ButtonGroup } from '@/ui/controls/button';
import { useShowToast } from '@/ui/feedback/toast';
import { DeferredMount } from '@/ui/layout/deferred-mount';

interface ExportButtonsProps {
  /** Called on each press with the current time, so that the export has the day of the press. */
  formatText: (timestampMs: number) => string;
}

/** A cancelled share resolves on phones, and rejects with AbortError in the preview. */
function isShareCancellation(error: unknown): boolean {
  return error instanceof Error && error.name === 'AbortError';
}

export function ExportButtons({ formatText }: ExportButtonsProps): ReactElement {
  const showToast = useShowToast();

  async function copyText(): Promise<void> {
    Keyboard.dismiss();
    const isCopied = await setStringAsync(formatText(Date.now())).catch(() => false);
    showToast(isCopied ? { message: 'Copied' } : { message: 'Could not copy. Try again.', isError: true });
  }

  async function shareText(): Promise<void> {
    Keyboard.dismiss();
    try {
      await Share.share({ message: formatText(Date.now()) });
    } catch (error) {
      if (!isShareCancellation(error)) {
        showToast({ message: 'Could not share. Try Copy instead.', isError: true });
      }
    }
  }

  return (
    <View className="min-h-control">
      <DeferredMount>
        <ButtonGroup>
          <Button title="Copy" icon="copy" variant="secondary" onPress={copyText} />
          <Button title="Share" icon="share" variant="secondary" onPress={shareText} />
        </ButtonGroup>
      </DeferredMount>
    </View>
  );
}

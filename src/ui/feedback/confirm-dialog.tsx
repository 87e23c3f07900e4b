import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { AppText } from '../app-text';
import { Button, ButtonGroup } from '../controls/button';
import { IconTile } from '../icon';
import { ThemeRoot } from '../theme/theme-root';
import { SHADOWS } from '../theme/tokens';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a deletion. It is visible while mounted, and Android's Back button cancels it. */
export function ConfirmDialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      {/* In the preview a Modal is outside the root element, which holds the colour variables. */}
      <ThemeRoot>
        <ScrollView
          className="bg-scrim"
          contentContainerClassName="grow items-center justify-center px-margin py-16"
        >
          <View
            className="w-full max-w-sm gap-gap rounded-sheet border border-cardBorder bg-card p-5"
            style={{ boxShadow: SHADOWS.overlay }}
            onAccessibilityEscape={onCancel}
          >
            <IconTile name="delete" isDestructive />
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textSecondary" className="mb-1">
              {message}
            </AppText>
            <ButtonGroup>
              <Button title={cancelTitle} variant="secondary" onPress={onCancel} />
              <Button title={confirmTitle} variant="destructive" onPress={onConfirm} />
            </ButtonGroup>
          </View>
        </ScrollView>
      </ThemeRoot>
    </Modal>
  );
}

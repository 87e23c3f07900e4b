import type { ReactElement } from 'react';

import { SCALES } from '@/content/scales';
import { formatDay } from '@/domain/dates';
import type { ScaleEntry } from '@/domain/scales/scale-entry';
import { deleteEntry } from '@/store/history/history-thunks';
import { useAppDispatch } from '@/store/hooks';
import { ConfirmDialog } from '@/ui/feedback/confirm-dialog';
import { useShowToast } from '@/ui/feedback/toast';

interface DeleteEntryDialogProps {
  entry: ScaleEntry;
  onClose: () => void;
  onConfirm?: () => void;
}

export function DeleteEntryDialog({ entry, onClose, onConfirm }: DeleteEntryDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const labelSuffix = entry.label === null ? '' : ` (${entry.label})`;

  async function confirmDeletion(): Promise<void> {
    onClose();
    onConfirm?.();
    if ((await dispatch(deleteEntry(entry.id))) === 'stored') {
      showToast({ message: 'Score deleted' });
    } else {
      showToast({ message: 'History unavailable. The score was not deleted.', isError: true });
    }
  }

  return (
    <ConfirmDialog
      title="Delete this score?"
      message={`${SCALES[entry.scale].name} total ${entry.total} from ${formatDay(entry.createdAt)}${labelSuffix}. This cannot be undone.`}
      confirmTitle="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

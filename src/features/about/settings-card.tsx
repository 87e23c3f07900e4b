import { type ReactElement, useState } from 'react';

import type { Settings } from '@/domain/settings';
import { deleteAllEntries } from '@/store/history/history-thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/settings/settings-thunks';
import { SwitchRow } from '@/ui/controls/switch-row';
import { ConfirmDialog } from '@/ui/feedback/confirm-dialog';
import { useShowToast } from '@/ui/feedback/toast';
import { ListCard } from '@/ui/layout/list-card';
import { ButtonRow } from '@/ui/layout/list-row';

import { DefaultUnitsRow } from './default-units-row';

const DIALOG_TEXTS = {
  deleteAll: {
    title: 'Delete all history?',
    message: 'Every saved PHQ-9 and GAD-7 score will be removed from this phone. This cannot be undone.',
    cancelTitle: 'Cancel',
  },
  historyDisabled: {
    title: 'Also delete saved scores?',
    message: 'History is off, so new scores will not be saved. Existing scores stay until you delete them.',
    cancelTitle: 'Keep them',
  },
};

export function SettingsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { units, historyEnabled } = useAppSelector((state) => state.settings.values);
  const entryCount = useAppSelector(({ history }) =>
    history.status === 'ready' ? history.entries.length : null,
  );
  const [dialogName, setDialogName] = useState<keyof typeof DIALOG_TEXTS | null>(null);

  async function changeSettings(changes: Partial<Settings>): Promise<void> {
    const isStored = await dispatch(updateSettings(changes));
    if (!isStored) {
      showToast({ message: 'Setting not saved. It applies until the app closes.', isError: true });
    }
  }

  function setHistoryEnabled(isEnabled: boolean): void {
    void changeSettings({ historyEnabled: isEnabled });
    if (!isEnabled && entryCount !== 0) setDialogName('historyDisabled');
  }

  async function deleteHistory(): Promise<void> {
    setDialogName(null);
    const isDeleted = (await dispatch(deleteAllEntries())) === 'stored';
    showToast(
      isDeleted
        ? { message: 'History deleted' }
        : { message: 'History unavailable. Nothing was deleted.', isError: true },
    );
  }

  return (
    <>
      <ListCard>
        <DefaultUnitsRow
          units={units}
          onSelect={(selectedUnits) => changeSettings({ units: selectedUnits })}
        />
        <SwitchRow
          icon="lineChart"
          title="Score history"
          subtitle={
            entryCount === null
              ? 'On this phone only'
              : `${entryCount} ${entryCount === 1 ? 'score' : 'scores'}, on this phone only`
          }
          isOn={historyEnabled}
          onChange={setHistoryEnabled}
        />
        <ButtonRow
          icon="delete"
          title="Delete all history"
          isDestructive
          onPress={() => setDialogName('deleteAll')}
        />
      </ListCard>
      {dialogName && (
        <ConfirmDialog
          {...DIALOG_TEXTS[dialogName]}
          confirmTitle="Delete all"
          onConfirm={deleteHistory}
          onCancel={() => setDialogName(null)}
        />
      )}
    </>
  );
}

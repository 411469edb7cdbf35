import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResetStorageDialog } from '../components/ResetStorageDialog';
import { Dialog } from '../components/ui/Dialog';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { selectLoadStatus } from '../store/selectors';
import { readRawButtons, retryLoad } from '../store/storageThunks';
import { createRequiredContext } from './createRequiredContext';
import { useShowToast } from './ToastContext';

interface StorageRecovery {
  /** Runs `action` if the buttons are loaded, and otherwise offers the recovery choice. */
  runWhenLoaded: (action: () => void) => void;
  reloadButtons: () => void;
  requestReset: () => void;
}

type OpenDialog = { type: 'choice' } | { type: 'reset'; rawText: string } | null;

const [StorageRecoveryContext, useStorageRecovery] =
  createRequiredContext<StorageRecovery>('StorageRecoveryContext');

export { useStorageRecovery };

export function StorageRecoveryProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isLoaded = useAppSelector((state) => selectLoadStatus(state) === 'ready');
  const [openDialog, setOpenDialog] = useState<OpenDialog>(null);

  function runWhenLoaded(action: () => void) {
    if (isLoaded) {
      action();
    } else {
      setOpenDialog({ type: 'choice' });
    }
  }

  async function reloadButtons() {
    if (await dispatch(retryLoad())) {
      showToast(t('storage.loaded'));
    } else {
      showToast(t('storage.stillUnreadable'), 'warning');
    }
  }

  // Reads once more first, because a read error may have been temporary.
  async function requestReset() {
    if (await dispatch(retryLoad())) {
      showToast(t('storage.loaded'));
    } else {
      setOpenDialog({ type: 'reset', rawText: await dispatch(readRawButtons()) });
    }
  }

  return (
    <StorageRecoveryContext value={{ runWhenLoaded, reloadButtons, requestReset }}>
      {children}
      {openDialog?.type === 'choice' && (
        <Dialog
          iconKey="database-alert-outline"
          colorKey="red"
          title={t('storage.loadFailedTitle')}
          message={t('storage.loadFailedMessage')}
          actions={[
            { label: t('common.cancel') },
            { label: t('storage.startOver'), onPress: requestReset, isDestructive: true },
            { label: t('storage.tryAgain'), onPress: reloadButtons },
          ]}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog?.type === 'reset' && (
        <ResetStorageDialog
          rawText={openDialog.rawText}
          onShared={requestReset}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </StorageRecoveryContext>
  );
}

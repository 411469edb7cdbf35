import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { Spinner } from '../../components/ui/Spinner';
import { useStorageRecovery } from '../../contexts/StorageRecoveryContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { formatBackupError } from '../../localization/formatBackupError';
import type { ActionButton } from '../../models/ActionButton';
import { importButtons, pickBackup, type ImportMode } from '../../store/backupThunks';
import { ImportSheet } from './ImportSheet';

type ImportStep =
  | { type: 'idle' | 'busy' }
  | { type: 'summary'; buttons: ActionButton[]; exportedAt: string | null }
  | { type: 'error'; message: string };

export function ImportRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { runWhenLoaded } = useStorageRecovery();
  const [step, setStep] = useState<ImportStep>({ type: 'idle' });

  function resetStep() {
    setStep({ type: 'idle' });
  }

  async function chooseFile() {
    setStep({ type: 'busy' });
    try {
      const result = await dispatch(pickBackup());
      if (!result) {
        resetStep();
      } else if (result.kind === 'error') {
        setStep({ type: 'error', message: formatBackupError(t, result.error) });
      } else if (result.buttons.length === 0) {
        setStep({ type: 'error', message: t('import.error.no_buttons') });
      } else {
        setStep({ type: 'summary', buttons: result.buttons, exportedAt: result.exportedAt });
      }
    } catch {
      setStep({ type: 'error', message: t('import.error.unreadable') });
    }
  }

  async function saveButtons(buttons: ActionButton[], mode: ImportMode) {
    setStep({ type: 'busy' });
    if (await dispatch(importButtons(buttons, mode))) {
      resetStep();
      showToast(t('import.finished', { count: buttons.length }));
    } else {
      setStep({ type: 'error', message: t('import.error.write_failed') });
    }
  }

  return (
    <>
      <ListRow
        icon="tray-arrow-down"
        iconColor="blue"
        title={t('import.title')}
        subtitle={t('import.subtitle')}
        trailing={step.type === 'busy' ? <Spinner /> : undefined}
        isDisabled={step.type === 'busy'}
        onPress={() => runWhenLoaded(chooseFile)}
      />
      {step.type === 'summary' && (
        <ImportSheet
          foundCount={step.buttons.length}
          exportedAt={step.exportedAt}
          onImport={(mode) => saveButtons(step.buttons, mode)}
          onClose={resetStep}
        />
      )}
      {step.type === 'error' && (
        <Dialog
          iconKey="file-alert-outline"
          colorKey="red"
          title={t('import.errorTitle')}
          message={`${step.message}\n\n${t('import.unchanged')}`}
          actions={[{ label: t('common.close') }]}
          onClose={resetStep}
        />
      )}
    </>
  );
}

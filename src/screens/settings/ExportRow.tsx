import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { exportBackup } from '../../store/backupThunks';
import { selectButtonCount } from '../../store/selectors';

export function ExportRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const count = useAppSelector(selectButtonCount);
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  async function shareBackup() {
    try {
      if ((await dispatch(exportBackup())) === 'shared') {
        showToast(t('export.finished', { count }));
      }
    } catch {
      showToast(t('export.failed'), 'warning');
    }
  }

  return (
    <>
      <ListRow
        icon="tray-arrow-up"
        iconColor="blue"
        title={t('export.title')}
        subtitle={count === 0 ? t('export.nothingToExport') : t('export.subtitle', { count })}
        isDisabled={count === 0}
        onPress={() => setIsWarningOpen(true)}
      />
      {isWarningOpen && (
        <Dialog
          iconKey="shield-key-outline"
          colorKey="amber"
          title={t('export.warningTitle')}
          message={t('export.warningMessage')}
          actions={[
            { label: t('common.cancel') },
            { label: t('export.share'), onPress: shareBackup },
          ]}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}

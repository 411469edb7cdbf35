import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { useAppDispatch } from '../hooks/useAppStore';
import { resetStorage } from '../store/storageThunks';
import { Dialog } from './ui/Dialog';

const RAW_FILE_NAME = 'hooktile-stored-data.txt';

interface ResetStorageDialogProps {
  /** The unreadable stored text, or '' if there is none. */
  rawText: string;
  /** Called after the share sheet has closed, to ask again. */
  onShared: () => void;
  onClose: () => void;
}

export function ResetStorageDialog({ rawText, onShared, onClose }: ResetStorageDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { fileService } = useServices();

  async function shareRawText() {
    try {
      await fileService.shareFile({
        fileName: RAW_FILE_NAME,
        mimeType: 'text/plain',
        text: rawText,
      });
      onShared();
    } catch {
      showToast(t('export.failed'), 'warning');
    }
  }

  return (
    <Dialog
      iconKey="database-remove-outline"
      colorKey="red"
      title={t('storage.resetTitle')}
      message={t(rawText ? 'storage.resetMessageWithData' : 'storage.resetMessage')}
      actions={[
        { label: t('common.cancel') },
        ...(rawText ? [{ label: t('storage.shareData'), onPress: shareRawText }] : []),
        { label: t('storage.reset'), onPress: () => dispatch(resetStorage()), isDestructive: true },
      ]}
      onClose={onClose}
    />
  );
}

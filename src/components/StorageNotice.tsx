import { useTranslation } from 'react-i18next';

import { useStorageRecovery } from '../contexts/StorageRecoveryContext';
import { useShowToast } from '../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { selectHasWriteFailed, selectLoadStatus } from '../store/selectors';
import { retryWrite } from '../store/storageThunks';
import { Banner } from './ui/Banner';
import { TextButton } from './ui/TextButton';

/** Renders nothing while storage works. */
export function StorageNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { reloadButtons, requestReset } = useStorageRecovery();
  const hasLoadFailed = useAppSelector((state) => selectLoadStatus(state) === 'failed');
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);

  async function saveAgain() {
    if (await dispatch(retryWrite())) {
      showToast(t('storage.saved'));
    } else {
      showToast(t('storage.stillNotSaved'), 'warning');
    }
  }

  if (hasLoadFailed) {
    return (
      <Banner
        icon="database-alert-outline"
        colorKey="red"
        title={t('storage.loadFailedTitle')}
        messages={[t('storage.loadFailedMessage')]}
        actions={
          <>
            <TextButton label={t('storage.tryAgain')} color="text" onPress={reloadButtons} />
            <TextButton label={t('storage.startOver')} color="red" onPress={requestReset} />
          </>
        }
      />
    );
  }
  if (hasWriteFailed) {
    return (
      <Banner
        icon="content-save-alert-outline"
        colorKey="red"
        title={t('storage.writeFailedTitle')}
        messages={[t('storage.writeFailedMessage')]}
        actions={<TextButton label={t('storage.tryAgain')} color="text" onPress={saveAgain} />}
      />
    );
  }
  return null;
}

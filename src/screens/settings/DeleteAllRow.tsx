import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/ui/Dialog';
import { ListRow } from '../../components/ui/ListRow';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { deleteAllButtons } from '../../store/buttonThunks';
import { selectButtonCount } from '../../store/selectors';

export function DeleteAllRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const count = useAppSelector(selectButtonCount);
  const [step, setStep] = useState<'warning' | 'confirmation' | null>(null);

  async function confirmDeletion() {
    try {
      await dispatch(deleteAllButtons());
      showToast(t('deleteAll.finished'));
    } catch {
      showToast(t('deleteAll.cacheFailed'), 'warning');
    }
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        title={t('deleteAll.title')}
        isDestructive
        isDisabled={count === 0}
        trailing={null}
        onPress={() => setStep('warning')}
      />
      {step === 'warning' && (
        <Dialog
          iconKey="trash-can-outline"
          colorKey="red"
          title={t('deleteAll.warningTitle')}
          message={t('deleteAll.warningMessage', { count })}
          actions={[
            { label: t('common.cancel') },
            {
              label: t('deleteAll.continue'),
              onPress: () => setStep('confirmation'),
              isDestructive: true,
            },
          ]}
          onClose={() => setStep(null)}
        />
      )}
      {step === 'confirmation' && (
        <Dialog
          iconKey="alert-outline"
          colorKey="red"
          title={t('deleteAll.confirmationTitle')}
          message={t('deleteAll.confirmationMessage')}
          // Cancel takes the position that Continue had, so that repeated taps cannot delete.
          actions={[
            { label: t('deleteAll.confirm'), onPress: confirmDeletion, isDestructive: true },
            { label: t('common.cancel') },
          ]}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}

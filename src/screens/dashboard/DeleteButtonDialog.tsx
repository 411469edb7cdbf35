import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/ui/Dialog';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { ActionButton } from '../../models/ActionButton';
import { deleteButton } from '../../store/buttonsSlice';

interface DeleteButtonDialogProps {
  button: ActionButton;
  onClose: () => void;
}

export function DeleteButtonDialog({ button, onClose }: DeleteButtonDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function confirmDeletion() {
    dispatch(deleteButton(button.id));
    showToast(t('menu.deleted'));
  }

  return (
    <Dialog
      iconKey="trash-can-outline"
      colorKey="red"
      title={t('menu.deleteTitle', { label: button.label })}
      message={t('menu.deleteMessage')}
      actions={[
        { label: t('common.cancel') },
        { label: t('menu.delete'), onPress: confirmDeletion, isDestructive: true },
      ]}
      onClose={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';

import type { ButtonFields } from '../models/ActionButton';
import { getUrlHost } from '../models/httpUrl';
import { Dialog } from './ui/Dialog';

interface ConfirmSendDialogProps {
  button: ButtonFields;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSendDialog({ button, onConfirm, onClose }: ConfirmSendDialogProps) {
  const { t } = useTranslation();
  const host = getUrlHost(button.url);
  return (
    <Dialog
      iconKey={button.iconKey}
      colorKey={button.colorKey}
      title={t('confirmSend.title', { label: button.label })}
      message={host ? t('confirmSend.message', { method: button.method, host }) : button.method}
      actions={[
        { label: t('common.cancel') },
        { label: t('confirmSend.send'), onPress: onConfirm, isImmediate: true },
      ]}
      onClose={onClose}
    />
  );
}

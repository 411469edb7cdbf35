import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/ui/BottomSheet';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { useOverlay } from '../../components/ui/useOverlay';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { ActionButton } from '../../models/ActionButton';
import { formatCurlCommand, hasCredentials } from '../../models/curl/formatCurlCommand';
import { getUrlHost } from '../../models/httpUrl';
import { useRootNavigation } from '../../navigation/routes';
import { duplicateButton } from '../../store/buttonThunks';

interface TileMenuProps {
  button: ActionButton;
  onDelete: () => void;
  onClose: () => void;
}

export function TileMenu({ button, onDelete, onClose }: TileMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const { clipboardService } = useServices();
  const controller = useOverlay(onClose);
  const buttonId = button.id;

  function createCopy() {
    dispatch(duplicateButton(buttonId, t('menu.copySuffix')));
    showToast(t('menu.duplicated'));
  }

  async function copyCurlCommand() {
    await clipboardService.writeText(formatCurlCommand(button));
    if (hasCredentials(button)) {
      showToast(t('menu.copiedWithSecret'), 'warning');
    } else {
      showToast(t('menu.copied'));
    }
  }

  const items = [
    {
      key: 'edit',
      icon: 'pencil-outline',
      action: () => navigation.navigate('ButtonEditor', { buttonId }),
    },
    { key: 'duplicate', icon: 'content-duplicate', action: createCopy },
    {
      key: 'details',
      icon: 'text-box-outline',
      action: () => navigation.navigate('ResultDetail', { buttonId }),
    },
    { key: 'copyCurl', icon: 'console', action: copyCurlCommand },
    { key: 'delete', icon: 'trash-can-outline', action: onDelete },
  ] as const;

  return (
    <BottomSheet
      isMenu
      controller={controller}
      title={button.label}
      subtitle={[button.method, getUrlHost(button.url)].filter(Boolean).join(' · ')}
      illustration={<IconCircle iconKey={button.iconKey} colorKey={button.colorKey} />}
    >
      {items.map(({ key, icon, action }) => (
        <ListRow
          key={key}
          title={t(`menu.${key}`)}
          icon={icon}
          iconColor="text"
          isDestructive={key === 'delete'}
          trailing={null}
          onPress={() => controller.closeOverlay(action)}
        />
      ))}
    </BottomSheet>
  );
}

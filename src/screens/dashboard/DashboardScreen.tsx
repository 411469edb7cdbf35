import { useCallback, useState } from 'react';

import { ConfirmSendDialog } from '../../components/ConfirmSendDialog';
import { Screen } from '../../components/ui/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { useStorageRecovery } from '../../contexts/StorageRecoveryContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSendButton } from '../../hooks/useSendButton';
import type { ActionButton } from '../../models/ActionButton';
import { useRootNavigation } from '../../navigation/routes';
import { selectButtons } from '../../store/selectors';
import { updateSettings } from '../../store/settingsSlice';
import { ButtonGrid } from './ButtonGrid';
import { DashboardHeader } from './DashboardHeader';
import { DashboardNotices } from './DashboardNotices';
import { DeleteButtonDialog } from './DeleteButtonDialog';
import { EmptyDashboard } from './EmptyDashboard';
import { FloatingAddButton } from './FloatingAddButton';
import { ReorderView } from './ReorderView';
import { SearchView } from './SearchView';
import { TileMenu } from './TileMenu';

type OpenOverlay = { type: 'menu' | 'delete'; button: ActionButton } | null;

export function DashboardScreen() {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { hapticsService } = useServices();
  const { runWhenLoaded } = useStorageRecovery();
  const { requestSend, confirmation } = useSendButton();
  const buttons = useAppSelector(selectButtons);
  const [mode, setMode] = useState<'grid' | 'search' | 'reorder'>('grid');
  const [overlay, setOverlay] = useState<OpenOverlay>(null);

  const showGrid = useCallback(() => setMode('grid'), []);
  const openMenu = useCallback(
    (button: ActionButton) => {
      hapticsService.triggerFeedback('selection');
      setOverlay({ type: 'menu', button });
    },
    [hapticsService],
  );

  function closeMenu() {
    setOverlay(null);
    dispatch(updateSettings({ hasSeenMenuHint: true }));
  }

  function openEditor() {
    runWhenLoaded(() => navigation.navigate('ButtonEditor', {}));
  }

  function openSettings() {
    runWhenLoaded(() => navigation.navigate('Tabs', { screen: 'Settings' }));
  }

  if (buttons.length === 0 && mode !== 'grid') {
    setMode('grid');
  }

  const tileHandlers = { onPress: requestSend, onLongPress: openMenu };
  return (
    <Screen>
      {mode === 'grid' && (
        <>
          <DashboardHeader
            buttonCount={buttons.length}
            onSearch={() => setMode('search')}
            onReorder={() => setMode('reorder')}
          />
          <DashboardNotices />
          {buttons.length === 0 ? (
            <EmptyDashboard onAdd={openEditor} onImport={openSettings} />
          ) : (
            <>
              <ButtonGrid buttons={buttons} {...tileHandlers} />
              <FloatingAddButton onPress={openEditor} />
            </>
          )}
        </>
      )}
      {mode === 'search' && <SearchView buttons={buttons} onClose={showGrid} {...tileHandlers} />}
      {mode === 'reorder' && <ReorderView buttons={buttons} onClose={showGrid} />}
      {overlay?.type === 'menu' && (
        <TileMenu
          button={overlay.button}
          onDelete={() => setOverlay({ type: 'delete', button: overlay.button })}
          onClose={closeMenu}
        />
      )}
      {overlay?.type === 'delete' && (
        <DeleteButtonDialog button={overlay.button} onClose={() => setOverlay(null)} />
      )}
      {confirmation && <ConfirmSendDialog {...confirmation} />}
    </Screen>
  );
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { PillButton } from '../../components/ui/PillButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { ActionButton } from '../../models/ActionButton';
import { moveButton } from '../../store/buttonsSlice';
import { spacingScale } from '../../styles/tokens';
import { DashboardNotices } from './DashboardNotices';
import { ReorderRow } from './ReorderRow';

/** Keeps the dragged row opaque. */
const CELL_ANIMATIONS = { opacity: 1 };
/** In viewport heights. The default of 21 mounts over 200 rows. */
const RENDERED_WINDOW_SIZE = 5;

interface ReorderViewProps {
  buttons: ActionButton[];
  onClose: () => void;
}

export function ReorderView({ buttons, onClose }: ReorderViewProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const buttonCount = buttons.length;
  useBackHandler(onClose);

  const moveRow = useCallback(
    (fromIndex: number, toIndex: number) => {
      if (toIndex >= 0 && toIndex < buttonCount) {
        dispatch(moveButton({ fromIndex, toIndex }));
        AccessibilityInfo.announceForAccessibility(
          t('reorder.moved', { position: toIndex + 1, total: buttonCount }),
        );
      }
    },
    [buttonCount, dispatch, t],
  );

  return (
    <>
      <ScreenHeader title={t('dashboard.reorder')}>
        <PillButton isCompact label={t('common.done')} onPress={onClose} />
      </ScreenHeader>
      <DashboardNotices />
      <ReorderableList
        data={buttons}
        keyExtractor={(button) => button.id}
        renderItem={({ item }) => <ReorderRow button={item} onMove={moveRow} />}
        onReorder={({ from, to }) => moveRow(from, to)}
        shouldUpdateActiveItem
        cellAnimations={CELL_ANIMATIONS}
        windowSize={RENDERED_WINDOW_SIZE}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacingScale.md },
});

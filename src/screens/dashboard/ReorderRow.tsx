import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { MethodBadge } from '../../components/MethodBadge';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { useServices } from '../../contexts/ServicesContext';
import type { ActionButton } from '../../models/ActionButton';
import { commonStyles } from '../../styles/commonStyles';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { cornerRadius, elementSize, FLOATING_SHADOW, spacingScale } from '../../styles/tokens';

const DRAG_DELAY_MS = 250;

interface ReorderRowProps {
  button: ActionButton;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** The handle starts a drag at once. The rest of the row needs a long press, so the list can scroll. */
export const ReorderRow = memo(function ReorderRow({ button, onMove }: ReorderRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hapticsService } = useServices();
  const startListDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const { position } = button;

  function startDrag() {
    hapticsService.triggerFeedback('selection');
    startListDrag();
  }

  return (
    <View style={styles.cell}>
      <View style={[styles.row, isDragged && styles.draggedRow]}>
        <Pressable
          role="button"
          aria-label={button.label}
          accessibilityActions={[
            { name: 'moveUp', label: t('reorder.moveUp') },
            { name: 'moveDown', label: t('reorder.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(position, nativeEvent.actionName === 'moveUp' ? position - 1 : position + 1)
          }
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
          style={styles.summary}
        >
          <IconCircle iconKey={button.iconKey} colorKey={button.colorKey} />
          <AppText variant="label" numberOfLines={2} style={commonStyles.fill}>
            {button.label}
          </AppText>
          <MethodBadge method={button.method} />
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('reorder.drag', { label: button.label })}
          onPressIn={startDrag}
          style={styles.handle}
        >
          <Icon name="drag-horizontal-variant" color="secondaryText" />
        </Pressable>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { paddingHorizontal: spacingScale.lg, paddingVertical: spacingScale.xs },
  row: {
    flexDirection: 'row',
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.card,
    backgroundColor: colors.card,
  },
  draggedRow: { borderColor: colors.blue, boxShadow: FLOATING_SHADOW },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingLeft: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
  handle: { width: elementSize.listRow, alignItems: 'center', justifyContent: 'center' },
}));

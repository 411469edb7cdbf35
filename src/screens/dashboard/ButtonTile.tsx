import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MethodBadge } from '../../components/MethodBadge';
import { AppText } from '../../components/ui/AppText';
import { IconCircle } from '../../components/ui/IconCircle';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatStatus } from '../../localization/formatStatus';
import type { ActionButton } from '../../models/ActionButton';
import { getButtonStatus } from '../../models/buttonStatus';
import { selectIsSending, selectResult } from '../../store/selectors';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { animationDurationMs, cornerRadius, elementSize, spacingScale } from '../../styles/tokens';
import { StatusStrip } from './StatusStrip';

const PRESSED_SCALE = 0.97;
const NO_BREAK_SPACE = '\u00a0';

export interface TileHandlers {
  onPress: (button: ActionButton) => void;
  onLongPress: (button: ActionButton) => void;
}

interface ButtonTileProps extends TileHandlers {
  button: ActionButton;
}

/** Subscribes to its own status, so that a result re-renders no other tile. */
export const ButtonTile = memo(function ButtonTile({
  button,
  onPress,
  onLongPress,
}: ButtonTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastResult = useAppSelector((state) => selectResult(state, button.id));
  const isSending = useAppSelector((state) => selectIsSending(state, button.id));
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const status = getButtonStatus(lastResult, isSending);
  const result = isSending ? undefined : lastResult;
  const nameParts = [button.label, button.method, formatStatus(t, status), result?.responseValue];

  function animateScale(value: number) {
    scale.set(withTiming(value, { duration: animationDurationMs.press }));
  }

  return (
    <Pressable
      role="button"
      aria-label={nameParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('menu.open') }]}
      onAccessibilityAction={() => onLongPress(button)}
      onPress={() => !isSending && onPress(button)}
      onLongPress={() => onLongPress(button)}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={styles.touchTarget}
    >
      <Animated.View style={[styles.tile, scaleStyle]}>
        <View style={styles.body}>
          <View style={styles.topRow}>
            <IconCircle iconKey={button.iconKey} colorKey={button.colorKey} />
            <MethodBadge method={button.method} />
          </View>
          <AppText variant="label" numberOfLines={2}>
            {button.label}
          </AppText>
          {/* The line stays while it is empty, so that a result never moves the tiles below. */}
          {button.responseValuePath ? (
            <AppText variant="subtext" color="secondaryText" numberOfLines={1}>
              {result?.responseValue || NO_BREAK_SPACE}
            </AppText>
          ) : null}
        </View>
        <StatusStrip buttonId={button.id} status={status} finishedAt={result?.finishedAt} />
      </Animated.View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { flex: 1, borderRadius: cornerRadius.tile },
  tile: {
    flexGrow: 1,
    minHeight: elementSize.tile,
    overflow: 'hidden',
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.tile,
    backgroundColor: colors.card,
  },
  body: { flexGrow: 1, padding: spacingScale.md, paddingBottom: spacingScale.sm },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacingScale.sm,
  },
}));

import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStyles } from '../../styles/commonStyles';
import { createThemedStyles } from '../../styles/createThemedStyles';
import {
  animationDurationMs,
  cornerRadius,
  elementSize,
  FLOATING_SHADOW,
  iconSize,
  spacingScale,
} from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Clears the tab bar and the floating button. */
const BOTTOM_OFFSET = elementSize.bar + elementSize.floatingButton + spacingScale.xxxl;
const ICON_BY_TONE = { success: 'check-circle', warning: 'alert' } as const;

export interface ToastContent {
  message: string;
  tone: keyof typeof ICON_BY_TONE;
}

export function Toast({ message, tone }: ToastContent) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: animationDurationMs.fade }));
  }, [opacity]);

  return (
    <Animated.View style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET, opacity }]}>
      <View role="status" style={styles.toast}>
        <Icon name={ICON_BY_TONE[tone]} color="background" size={iconSize.md} />
        <AppText variant="rowTitle" color="background" style={commonStyles.shrink}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: {
    position: 'absolute',
    left: spacingScale.lg,
    right: spacingScale.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
    borderRadius: cornerRadius.card,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
}));

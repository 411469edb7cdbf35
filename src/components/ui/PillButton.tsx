import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icons';
import { commonStyles } from '../../styles/commonStyles';
import { createThemedStyles } from '../../styles/createThemedStyles';
import {
  cornerRadius,
  elementSize,
  iconSize,
  MAX_BAR_FONT_SCALE,
  spacingScale,
} from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined';
  icon?: IconName;
  isDestructive?: boolean;
  /** Draws a lower pill for a header. The touch target keeps its size. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDestructive,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: PillButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const filledStyle = { backgroundColor: isDestructive ? colors.red : colors.blue };
  const outlinedContentColor = isDestructive ? 'red' : 'text';
  const contentColor = variant === 'filled' ? 'onAccent' : outlinedContentColor;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.touchTarget,
        pressed && commonStyles.pressed,
        isDisabled && commonStyles.disabled,
        style,
      ]}
    >
      <View
        style={[
          styles.pill,
          variant === 'filled' ? filledStyle : styles.outlined,
          isCompact && styles.compact,
        ]}
      >
        {isBusy && <Spinner color={contentColor} />}
        {icon && !isBusy && <Icon name={icon} color={contentColor} size={iconSize.md} />}
        <AppText
          variant="action"
          color={contentColor}
          maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : undefined}
          style={[commonStyles.shrink, commonStyles.centeredText]}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minHeight: elementSize.touchTarget,
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
  },
  pill: {
    minHeight: elementSize.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.xl,
    paddingVertical: spacingScale.xs,
    borderRadius: cornerRadius.full,
  },
  outlined: { borderWidth: elementSize.border, borderColor: colors.inputOutline },
  compact: { minHeight: elementSize.compactAction },
}));

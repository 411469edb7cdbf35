import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../../models/icons';
import { commonStyles } from '../../styles/commonStyles';
import type { ColorName } from '../../styles/themes';
import { elementSize, iconSize, spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isSmall?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'blue',
  isSmall,
  maxFontScale,
  style,
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && commonStyles.pressed, style]}
    >
      {icon && <Icon name={icon} color={color} size={isSmall ? iconSize.sm : iconSize.md} />}
      <AppText
        variant={isSmall ? 'subtextStrong' : 'action'}
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        style={commonStyles.shrink}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: elementSize.touchTarget,
    minWidth: elementSize.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
  },
});

import { Pressable } from 'react-native';

import type { IconName } from '../../models/icons';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { ColorName } from '../../styles/themes';
import { cornerRadius, elementSize } from '../../styles/tokens';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, onPress, color, size }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} color={color} size={size} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  button: {
    width: elementSize.touchTarget,
    height: elementSize.touchTarget,
    borderRadius: cornerRadius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: tints.gray },
}));

import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../models/icons';
import type { ColorName } from '../../styles/themes';
import { iconSize } from '../../styles/tokens';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = iconSize.lg }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}

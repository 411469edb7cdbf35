import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorName } from '../../styles/themes';
import { textStyles, type TextVariant } from '../../styles/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'paragraph', color = 'text', style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  return <Text {...props} style={[textStyles[variant], { color: colors[color] }, style]} />;
}

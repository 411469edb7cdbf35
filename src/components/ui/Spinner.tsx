import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorName } from '../../styles/themes';
import { iconSize } from '../../styles/tokens';

/** iOS draws the small indicator for any numeric size. */
const LARGE_SIZE = 36;

interface SpinnerProps {
  color?: ColorName;
  size?: number;
}

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color = 'blue', size = iconSize.md }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-hidden
      color={colors[color]}
      size={size >= LARGE_SIZE ? 'large' : size}
    />
  );
}

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorKey } from '../../models/ActionButton';
import { resolveIconName } from '../../models/icons';
import { cornerRadius, elementSize } from '../../styles/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const ICON_TO_CIRCLE_RATIO = 4 / 7;

interface IconCircleProps {
  iconKey: string;
  colorKey: ColorKey;
  size?: number;
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean;
}

export function IconCircle({
  iconKey,
  colorKey,
  size = elementSize.iconCircle,
  isBusy,
}: IconCircleProps) {
  const { tints } = useTheme();
  const glyphSize = Math.round(size * ICON_TO_CIRCLE_RATIO);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tints[colorKey] }]}>
      {isBusy ? (
        <Spinner color={colorKey} size={glyphSize} />
      ) : (
        <Icon name={resolveIconName(iconKey)} color={colorKey} size={glyphSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: cornerRadius.full, alignItems: 'center', justifyContent: 'center' },
});

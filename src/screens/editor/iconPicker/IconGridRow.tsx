import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import type { ColorKey } from '../../../models/ActionButton';
import { formatIconName, type IconName } from '../../../models/icons';
import { commonStyles } from '../../../styles/commonStyles';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { cornerRadius, elementSize, iconSize, spacingScale } from '../../../styles/tokens';

const CELL_GAP = 6;

interface IconGridRowProps {
  names: IconName[];
  columnCount: number;
  selectedKey: string;
  colorKey: ColorKey;
  onSelect: (name: IconName) => void;
}

export const IconGridRow = memo(function IconGridRow({
  names,
  columnCount,
  selectedKey,
  colorKey,
  onSelect,
}: IconGridRowProps) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const selectedStyle = { borderColor: colors[colorKey], backgroundColor: tints[colorKey] };

  return (
    <View style={styles.row}>
      {/* Index keys let the list recycle the cells along with their row. */}
      {names.map((name, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={formatIconName(name)}
          aria-selected={name === selectedKey}
          onPress={() => onSelect(name)}
          style={({ pressed }) => [
            styles.cell,
            { width: `${100 / columnCount}%` },
            pressed && commonStyles.pressed,
          ]}
        >
          <View style={[styles.frame, name === selectedKey && selectedStyle]}>
            <Icon name={name} color={name === selectedKey ? colorKey : 'text'} size={iconSize.xl} />
          </View>
        </Pressable>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -CELL_GAP / 2 },
  cell: { padding: CELL_GAP / 2 },
  frame: {
    height: elementSize.touchTarget + spacingScale.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.card,
    backgroundColor: colors.card,
  },
}));

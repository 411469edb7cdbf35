import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import type { ColorKey } from '../../../models/ActionButton';
import { formatIconName, type IconName } from '../../../models/icons';
import { commonStyles } from '../../../styles/commonStyles';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { cornerRadius, elementSize, iconSize } from '../../../styles/tokens';

export const CELL_GAP = 6;

interface IconGridRowProps {
  names: IconName[];
  cellSize: number;
  selectedKey: string;
  colorKey: ColorKey;
  onSelect: (name: IconName) => void;
}

export const IconGridRow = memo(function IconGridRow({
  names,
  cellSize,
  selectedKey,
  colorKey,
  onSelect,
}: IconGridRowProps) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const sizeStyle = { width: cellSize, height: cellSize };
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
            sizeStyle,
            name === selectedKey && selectedStyle,
            pressed && commonStyles.pressed,
          ]}
        >
          <Icon name={name} color={name === selectedKey ? colorKey : 'text'} size={iconSize.xl} />
        </Pressable>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: CELL_GAP, paddingBottom: CELL_GAP },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.card,
    backgroundColor: colors.card,
  },
}));

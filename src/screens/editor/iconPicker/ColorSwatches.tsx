import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { useTheme } from '../../../contexts/ThemeContext';
import { COLOR_KEYS, type ColorKey } from '../../../models/ActionButton';
import { commonStyles } from '../../../styles/commonStyles';
import { cornerRadius, elementSize, iconSize, spacingScale } from '../../../styles/tokens';

const SWATCH_SIZE = 32;
const RING_WIDTH = 2;
/** Below this window width, the touch targets would be under 44 wide, so they wrap to two rows. */
const MIN_SINGLE_ROW_WIDTH = 376;

interface ColorSwatchesProps {
  selectedKey: ColorKey;
  onSelect: (colorKey: ColorKey) => void;
}

export function ColorSwatches({ selectedKey, onSelect }: ColorSwatchesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSingleRow = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;

  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={t('iconPicker.color')}
      style={styles.group}
    >
      {COLOR_KEYS.map((colorKey) => {
        const isSelected = colorKey === selectedKey;
        return (
          <Pressable
            key={colorKey}
            role="radio"
            aria-label={t(`color.${colorKey}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(colorKey)}
            style={({ pressed }) => [
              styles.touchTarget,
              isSingleRow ? commonStyles.fill : styles.quarterWidth,
              pressed && commonStyles.pressed,
            ]}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors[colorKey] }]}>
              <View style={[styles.swatch, { backgroundColor: colors[colorKey] }]}>
                {isSelected && <Icon name="check" color="onAccent" size={iconSize.md} />}
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacingScale.xs },
  touchTarget: { height: elementSize.touchTarget, alignItems: 'center', justifyContent: 'center' },
  quarterWidth: { width: '25%' },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: cornerRadius.full,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
  },
});

import { Pressable, View } from 'react-native';

import { commonStyles } from '../../styles/commonStyles';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { cornerRadius, elementSize, spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';

const CHIP_INSET = (elementSize.touchTarget - elementSize.compactAction) / 2;

interface ChipGroupProps<Option> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  onSelect: (option: Option) => void;
  formatOption?: (option: Option) => string;
}

export function ChipGroup<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
  formatOption = String,
}: ChipGroupProps<Option>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" collapsable={false} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-label={formatOption(option)}
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            style={({ pressed }) => [styles.touchTarget, pressed && commonStyles.pressed]}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="subtextStrong" color={isSelected ? 'blue' : 'secondaryText'}>
                {formatOption(option)}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.xs,
    marginVertical: -CHIP_INSET,
  },
  touchTarget: { flexGrow: 1, minWidth: elementSize.touchTarget, paddingVertical: CHIP_INSET },
  chip: {
    minHeight: elementSize.compactAction,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacingScale.sm,
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.full,
  },
  selectedChip: { borderColor: colors.blue, backgroundColor: tints.blue },
}));

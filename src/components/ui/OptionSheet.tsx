import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useOverlay } from './useOverlay';

export interface OptionSheetProps<Option> {
  title: string;
  options: readonly Option[];
  selectedOption: Option | undefined;
  formatOption: (option: Option) => string;
  formatSubtitle?: (option: Option) => string;
  onSelect: (option: Option) => void;
  onClose: () => void;
}

export function OptionSheet<Option>({
  title,
  options,
  selectedOption,
  formatOption,
  formatSubtitle,
  onSelect,
  onClose,
}: OptionSheetProps<Option>) {
  const controller = useOverlay(onClose);
  return (
    <BottomSheet isMenu controller={controller} title={title}>
      <View role="radiogroup" collapsable={false} aria-label={title}>
        {options.map((option, index) => {
          const isSelected = option === selectedOption;
          return (
            <ListRow
              key={index}
              role="radio"
              aria-checked={isSelected}
              title={formatOption(option)}
              subtitle={formatSubtitle?.(option)}
              trailing={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={isSelected ? 'blue' : 'inputOutline'}
                />
              }
              onPress={() => controller.closeOverlay(() => onSelect(option))}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}

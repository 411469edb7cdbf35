import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { iconSize } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchBoxProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchBox({ label, query, onChangeQuery, autoFocus, style }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      label={label}
      placeholder={label}
      leadingIcon="magnify"
      value={query}
      onChangeText={onChangeQuery}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      trailingAction={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color="secondaryText"
            size={iconSize.md}
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoMatchView } from '../../../components/NoMatchView';
import { FieldLabel } from '../../../components/ui/FieldLabel';
import type { ColorKey } from '../../../models/ActionButton';
import type { IconName } from '../../../models/icons';
import { elementSize, spacingScale } from '../../../styles/tokens';
import { CELL_GAP, IconGridRow } from './IconGridRow';
import { buildIconList, type IconListItem } from './iconSections';

interface IconGridProps {
  query: string;
  selectedKey: string;
  colorKey: ColorKey;
  onSelect: (name: IconName) => void;
}

export const IconGrid = memo(function IconGrid({ query, ...rowProps }: IconGridProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlashListRef<IconListItem>>(null);

  const gridWidth = width - insets.left - insets.right - 2 * spacingScale.lg + CELL_GAP;
  const columnCount = Math.floor(gridWidth / (elementSize.touchTarget + CELL_GAP));
  const cellSize = gridWidth / columnCount - CELL_GAP;
  const items = useMemo(() => buildIconList(query, columnCount), [query, columnCount]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item }: { item: IconListItem }) {
    return item.type === 'title' ? (
      <View style={styles.title}>
        <FieldLabel variant="sectionTitle" text={t(`iconPicker.group.${item.group}`)} />
      </View>
    ) : (
      <IconGridRow names={item.names} cellSize={cellSize} {...rowProps} />
    );
  }

  if (items.length === 0) {
    return (
      <NoMatchView title={t('iconPicker.noMatchTitle')} message={t('iconPicker.noMatchMessage')} />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={(item) => item.type}
      // Each keystroke renders every mounted row, so few are kept beyond the screen.
      drawDistance={cellSize}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacingScale.lg,
        paddingBottom: insets.bottom + spacingScale.lg,
      }}
    />
  );
});

const styles = StyleSheet.create({
  title: { paddingVertical: spacingScale.sm },
});

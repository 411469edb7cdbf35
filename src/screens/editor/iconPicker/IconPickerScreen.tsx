import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldLabel } from '../../../components/ui/FieldLabel';
import { NoMatchView } from '../../../components/NoMatchView';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SearchBox } from '../../../components/ui/SearchBox';
import type { IconName } from '../../../models/icons';
import { useEditorNavigation } from '../../../navigation/routes';
import { elementSize, spacingScale } from '../../../styles/tokens';
import { useDraftForm } from '../EditorContext';
import { ColorSwatches } from './ColorSwatches';
import { IconGridRow } from './IconGridRow';
import { buildIconList, type IconListItem } from './iconSections';

const MIN_COLUMN_WIDTH = elementSize.touchTarget + spacingScale.sm;

export function IconPickerScreen() {
  const { t } = useTranslation();
  const navigation = useEditorNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { control, setValue } = useDraftForm();
  const [iconKey, colorKey] = useWatch({ control, name: ['iconKey', 'colorKey'] });
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<IconListItem>>(null);

  const gridWidth = width - insets.left - insets.right - 2 * spacingScale.lg;
  const columnCount = Math.floor(gridWidth / MIN_COLUMN_WIDTH);
  const items = useMemo(() => buildIconList(query, columnCount), [query, columnCount]);

  const selectIcon = useCallback(
    (name: IconName) => {
      setValue('iconKey', name, { shouldDirty: true });
      navigation.popTo('Form');
    },
    [navigation, setValue],
  );

  function changeQuery(newQuery: string) {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(newQuery);
  }

  function renderItem({ item }: { item: IconListItem }) {
    return item.type === 'title' ? (
      <View style={styles.title}>
        <FieldLabel variant="sectionTitle" text={t(`iconPicker.group.${item.group}`)} />
      </View>
    ) : (
      <IconGridRow
        names={item.names}
        columnCount={columnCount}
        selectedKey={iconKey}
        colorKey={colorKey}
        onSelect={selectIcon}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('iconPicker.title')} onBack={() => navigation.popTo('Form')} />
      <View style={styles.controls}>
        <SearchBox label={t('iconPicker.search')} query={query} onChangeQuery={changeQuery} />
        <ColorSwatches
          selectedKey={colorKey}
          onSelect={(key) => setValue('colorKey', key, { shouldDirty: true })}
        />
      </View>
      {items.length === 0 ? (
        <NoMatchView
          title={t('iconPicker.noMatchTitle')}
          message={t('iconPicker.noMatchMessage')}
        />
      ) : (
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          getItemType={(item) => item.type}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: spacingScale.lg,
            paddingBottom: insets.bottom + spacingScale.lg,
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.lg,
    paddingBottom: spacingScale.xs,
  },
  title: { paddingVertical: spacingScale.sm },
});

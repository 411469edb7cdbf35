import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ActionButton } from '../../models/ActionButton';
import { splitIntoRows } from '../../models/splitIntoRows';
import { commonStyles } from '../../styles/commonStyles';
import { elementSize, spacingScale } from '../../styles/tokens';
import { ButtonTile, type TileHandlers } from './ButtonTile';
import { MenuHint } from './MenuHint';

/** Below this width, divided by the font scale, two columns would cut off the labels. */
const MIN_TWO_COLUMN_WIDTH = 260;

interface ButtonGridProps extends TileHandlers {
  buttons: ActionButton[];
  /** Set if `buttons` are search matches. */
  searchQuery?: string;
}

export function ButtonGrid({ buttons, searchQuery, ...tileHandlers }: ButtonGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  const rows = useMemo(() => splitIntoRows(buttons, columnCount), [buttons, columnCount]);
  const listRef = useRef<FlashListRef<ActionButton[]>>(null);
  const previousButtonsRef = useRef(buttons);

  // A new button goes last, where it would be out of sight in a long list.
  useEffect(() => {
    const previousButtons = previousButtonsRef.current;
    previousButtonsRef.current = buttons;
    const isAppended =
      buttons.length === previousButtons.length + 1 && buttons.at(-2) === previousButtons.at(-1);
    if (isAppended && searchQuery === undefined) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [buttons, searchQuery]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchQuery]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={MenuHint}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {/* Index keys let the list recycle the tiles along with their row. */}
          {row.map((button, index) => (
            <ButtonTile key={index} button={button} {...tileHandlers} />
          ))}
          {row.length < columnCount && <View style={commonStyles.fill} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.lg,
    paddingBottom: elementSize.floatingButton + spacingScale.xl,
  },
  row: { flexDirection: 'row', gap: spacingScale.md, paddingBottom: spacingScale.md },
});

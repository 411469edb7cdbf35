import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { cornerRadius, elementSize } from '../../styles/tokens';

/** A bordered group that draws a divider between its children. */
export function Card({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.card,
    backgroundColor: colors.card,
  },
  dividedRow: { borderTopWidth: elementSize.border, borderTopColor: colors.border },
}));

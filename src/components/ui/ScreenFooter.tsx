import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStyles } from '../../styles/commonStyles';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacingScale } from '../../styles/tokens';

export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={[styles.content, commonStyles.contentWidth]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  content: {
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
}));

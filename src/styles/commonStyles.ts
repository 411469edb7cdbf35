import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, elementSize, PRESSED_OPACITY, spacingScale } from './tokens';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  /** Lays out a label, its control and its message. */
  group: { gap: spacingScale.sm },
  contentWidth: { width: '100%', maxWidth: elementSize.maxContentWidth, alignSelf: 'center' },
});

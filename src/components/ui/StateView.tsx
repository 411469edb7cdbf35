import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { elementSize, spacingScale } from '../../styles/tokens';
import { CenteredMessage, type CenteredMessageProps } from './CenteredMessage';

const ACTIONS_MIN_WIDTH = 220;

interface StateViewProps extends CenteredMessageProps {
  /** Set if the keyboard may cover the centre of the screen. */
  isAtTop?: boolean;
  /** The actions. */
  children?: ReactNode;
}

/** Fills a screen with an empty, no-match or loading state. */
export function StateView({ isAtTop, children, ...messageProps }: StateViewProps) {
  return (
    <ScrollView
      contentContainerStyle={[styles.container, isAtTop && styles.atTop]}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.content}>
        <CenteredMessage {...messageProps} />
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacingScale.xxxl,
  },
  atTop: { justifyContent: 'flex-start' },
  content: {
    width: '100%',
    maxWidth: elementSize.maxDialogWidth,
    alignItems: 'center',
    gap: spacingScale.xxl,
  },
  actions: { minWidth: ACTIONS_MIN_WIDTH, maxWidth: '100%', gap: spacingScale.sm },
});

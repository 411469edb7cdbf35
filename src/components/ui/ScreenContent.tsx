import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStyles } from '../../styles/commonStyles';
import { spacingScale } from '../../styles/tokens';

/** Keeps the message below the focused field visible too. */
const KEYBOARD_OFFSET = 72;

interface ScreenContentProps {
  children: ReactNode;
  /** Set if no footer or tab bar lies below the content. */
  hasBottomInset?: boolean;
}

/** The scrolling body of a form or a detail screen. It keeps the focused field above the keyboard. */
export function ScreenContent({ children, hasBottomInset }: ScreenContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={commonStyles.fill}
    >
      <View
        style={[
          styles.content,
          commonStyles.contentWidth,
          hasBottomInset && { marginBottom: insets.bottom },
        ]}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacingScale.lg, gap: spacingScale.xl },
});

import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../../contexts/createRequiredContext';
import { commonStyles } from '../../styles/commonStyles';
import { spacingScale } from '../../styles/tokens';

/** Keeps the message below the focused field visible too. */
const KEYBOARD_OFFSET = 72;
/** Keeps the label above a field visible when the field is scrolled to the top. */
const TOP_OFFSET = 96;

const [ScrollToViewContext, useScrollToView] =
  createRequiredContext<(view: HostInstance) => void>('ScrollToViewContext');

export { useScrollToView };

interface ScreenContentProps {
  children: ReactNode;
  /** Set if no footer or tab bar lies below the content. */
  hasBottomInset?: boolean;
}

/** The scrolling body of a form or a detail screen. It keeps the focused field above the keyboard. */
export function ScreenContent({ children, hasBottomInset }: ScreenContentProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: HostInstance) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - TOP_OFFSET), animated: false }),
      );
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={commonStyles.fill}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.content,
          commonStyles.contentWidth,
          hasBottomInset && { marginBottom: insets.bottom },
        ]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacingScale.lg, gap: spacingScale.xl },
});

import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { commonStyles } from '../../styles/commonStyles';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { TapShield } from './TapShield';
import type { OverlayController } from './useOverlay';

interface OverlayProps {
  controller: OverlayController;
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

/** The modal and scrim under every sheet and dialog. Back and a tap on the scrim close it. */
export function Overlay({ controller, label, children }: OverlayProps) {
  const styles = useStyles();
  const { progress, isVisible, closeOverlay, finishClosing } = controller;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      visible={isVisible}
      onRequestClose={() => closeOverlay()}
      onDismiss={Platform.OS === 'ios' ? finishClosing : undefined}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => closeOverlay()}
          style={commonStyles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={() => closeOverlay()}
        style={styles.content}
      >
        {children}
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));

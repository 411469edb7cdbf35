import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorKey } from '../../models/ActionButton';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { cornerRadius, elementSize, spacingScale } from '../../styles/tokens';
import { CenteredMessage } from './CenteredMessage';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';
import { useOverlay } from './useOverlay';

/** Two actions share a row if both labels fit, and stack otherwise. */
const ACTION_MIN_WIDTH = '45%';

export interface DialogAction {
  label: string;
  /** Runs after the dialog has closed. Without it, the action only closes the dialog. */
  onPress?: () => void;
  /** Runs `onPress` at once, without waiting for the closing animation. */
  isImmediate?: boolean;
  isDestructive?: boolean;
}

interface DialogProps {
  iconKey: string;
  colorKey: ColorKey;
  title: string;
  message: string;
  /** The last action is filled, and the others are outlined. */
  actions: DialogAction[];
  onClose: () => void;
}

export function Dialog({ iconKey, colorKey, title, message, actions, onClose }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const controller = useOverlay(onClose);

  function runAction({ onPress, isImmediate }: DialogAction) {
    if (!isImmediate) {
      controller.closeOverlay(onPress);
    } else if (controller.closeOverlay()) {
      onPress?.();
    }
  }

  return (
    <Overlay controller={controller} label={title}>
      <View style={[styles.position, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View style={[styles.dialog, { opacity: controller.progress }]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <CenteredMessage
              illustration={
                <IconCircle
                  iconKey={iconKey}
                  colorKey={colorKey}
                  size={elementSize.largeIconCircle}
                />
              }
              title={title}
              message={message}
            />
            <View style={styles.actions}>
              {actions.map((action, index) => (
                <PillButton
                  key={action.label}
                  label={action.label}
                  variant={index === actions.length - 1 ? 'filled' : 'outlined'}
                  isDestructive={action.isDestructive}
                  onPress={() => runAction(action)}
                  style={[styles.action, actions.length > 2 && styles.stackedAction]}
                />
              ))}
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacingScale.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: elementSize.maxDialogWidth,
    flexShrink: 1,
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.dialog,
    backgroundColor: colors.card,
  },
  content: { padding: spacingScale.xl, paddingTop: spacingScale.xxl, gap: spacingScale.xxl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.md },
  action: { flexGrow: 1, minWidth: ACTION_MIN_WIDTH, maxWidth: '100%' },
  stackedAction: { width: '100%' },
}));

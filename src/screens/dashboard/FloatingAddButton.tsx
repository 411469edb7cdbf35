import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/ui/Icon';
import { createThemedStyles } from '../../styles/createThemedStyles';
import {
  cornerRadius,
  elementSize,
  FLOATING_SHADOW,
  iconSize,
  spacingScale,
} from '../../styles/tokens';

export function FloatingAddButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Pressable
      role="button"
      aria-label={t('dashboard.addButton')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { marginRight: insets.right },
        pressed && styles.pressed,
      ]}
    >
      <Icon name="plus" color="onAccent" size={iconSize.xl} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacingScale.lg,
    bottom: spacingScale.lg,
    width: elementSize.floatingButton,
    height: elementSize.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
    backgroundColor: colors.blue,
    boxShadow: FLOATING_SHADOW,
  },
  pressed: { transform: [{ scale: 0.92 }] },
}));

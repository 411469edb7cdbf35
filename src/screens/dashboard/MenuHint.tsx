import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { Banner } from '../../components/ui/Banner';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateSettings } from '../../store/settingsSlice';
import { animationDurationMs, DOUBLE_TAP_TIMEOUT_MS, spacingScale } from '../../styles/tokens';

/** Shown until the user dismisses it or opens a tile's menu. */
export function MenuHint() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSeenMenuHint = useAppSelector((state) => state.settings.hasSeenMenuHint);
  const opacity = useSharedValue(1);
  if (hasSeenMenuHint) {
    return null;
  }

  // The hint keeps its space briefly, so that a double tap cannot reach the tile that moves up.
  function dismissHint() {
    opacity.set(withTiming(0, { duration: animationDurationMs.fade }));
    setTimeout(() => dispatch(updateSettings({ hasSeenMenuHint: true })), DOUBLE_TAP_TIMEOUT_MS);
  }

  return (
    <Animated.View style={[styles.hint, { opacity }]}>
      <Banner
        icon="gesture-tap-hold"
        colorKey="blue"
        title={t('dashboard.menuHint')}
        onDismiss={dismissHint}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacingScale.md },
});

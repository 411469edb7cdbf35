import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/ui/Banner';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { updateSettings } from '../../store/settingsSlice';
import { spacingScale } from '../../styles/tokens';

/** Shown until the user dismisses it or opens a tile's menu. */
export function MenuHint() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasSeenMenuHint = useAppSelector((state) => state.settings.hasSeenMenuHint);
  if (hasSeenMenuHint) {
    return null;
  }

  return (
    <View style={styles.hint}>
      <Banner
        icon="gesture-tap-hold"
        colorKey="blue"
        title={t('dashboard.menuHint')}
        onDismiss={() => dispatch(updateSettings({ hasSeenMenuHint: true }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacingScale.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { Screen } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { spacingScale } from '../../styles/tokens';

/** Continues the launch screen until the stored data is loaded. */
export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <AppLogo isLarge />
        <Spinner />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacingScale.xxl },
});

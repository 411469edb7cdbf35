import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StorageNotice } from '../../components/StorageNotice';
import { Banner } from '../../components/ui/Banner';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectHasWriteFailed, selectLoadStatus } from '../../store/selectors';
import { spacingScale } from '../../styles/tokens';
import { useIsOffline } from './useIsOffline';

export function DashboardNotices() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasStorageError = useAppSelector(
    (state) => selectLoadStatus(state) === 'failed' || selectHasWriteFailed(state),
  );
  if (!isOffline && !hasStorageError) {
    return null;
  }

  return (
    <View style={styles.notices}>
      <StorageNotice />
      {isOffline && (
        <Banner
          icon="wifi-off"
          colorKey="amber"
          title={t('dashboard.offlineTitle')}
          messages={[t('dashboard.offlineMessage')]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.lg,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatStatus } from '../localization/formatStatus';
import type { ButtonStatus } from '../models/buttonStatus';
import { commonStyles } from '../styles/commonStyles';
import { iconSize, spacingScale } from '../styles/tokens';
import { STATUS_APPEARANCE } from './statusAppearance';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { Spinner } from './ui/Spinner';

interface StatusLabelProps {
  status: ButtonStatus;
  isLarge?: boolean;
}

export function StatusLabel({ status, isLarge }: StatusLabelProps) {
  const { t } = useTranslation();
  const { icon, colorKey } = STATUS_APPEARANCE[status.state];
  const size = isLarge ? iconSize.md : iconSize.sm;
  const smallVariant = status.state === 'idle' ? 'subtext' : 'subtextStrong';

  return (
    <View style={styles.row}>
      {status.state === 'sending' ? (
        <Spinner color={colorKey} size={size} />
      ) : (
        <Icon name={icon} color={colorKey} size={size} />
      )}
      <AppText
        variant={isLarge ? 'label' : smallVariant}
        color={colorKey}
        style={commonStyles.shrink}
      >
        {formatStatus(t, status)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});

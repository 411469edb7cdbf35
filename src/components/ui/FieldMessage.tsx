import { StyleSheet, View } from 'react-native';

import { commonStyles } from '../../styles/commonStyles';
import { iconSize, spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldMessageProps {
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  if (error) {
    return (
      <View accessible role="alert" style={styles.error}>
        <Icon name="alert-circle" color="red" size={iconSize.sm} />
        <AppText variant="footnote" color="red" style={commonStyles.shrink}>
          {error}
        </AppText>
      </View>
    );
  }
  return hint ? (
    <AppText variant="footnote" color="secondaryText">
      {hint}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacingScale.xs },
});

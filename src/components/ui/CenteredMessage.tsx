import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '../../styles/commonStyles';
import { spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';

export interface CenteredMessageProps {
  illustration: ReactNode;
  title: string;
  message?: string;
}

/** The head of a dialog, an empty state or a result. */
export function CenteredMessage({ illustration, title, message }: CenteredMessageProps) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant="heading1" style={commonStyles.centeredText}>
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" style={commonStyles.centeredText}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacingScale.sm },
  illustration: { alignItems: 'center', marginBottom: spacingScale.xs },
});

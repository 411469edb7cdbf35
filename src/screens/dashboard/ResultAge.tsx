import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { formatAge } from '../../localization/formatDate';
import { spacingScale, textStyles } from '../../styles/tokens';

const REFRESH_INTERVAL_MS = 20_000;

/** Takes the width that the status leaves, and disappears if that is too little. */
export function ResultAge({ finishedAt }: { finishedAt: string }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timerId = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  // Text that does not fit beside the spacer wraps to a second line, which is clipped.
  const height = textStyles.footnote.lineHeight * fontScale;
  return (
    <View style={[styles.line, { height }]}>
      <View style={[styles.spacer, { height }]} />
      <AppText variant="footnote" color="secondaryText" numberOfLines={1} style={styles.text}>
        {formatAge(t, finishedAt, now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  spacer: { width: spacingScale.xs },
  text: { marginRight: spacingScale.sm },
});

import { View } from 'react-native';

import type { HttpMethod } from '../models/ActionButton';
import { createThemedStyles } from '../styles/createThemedStyles';
import { cornerRadius, elementSize, MAX_BAR_FONT_SCALE, spacingScale } from '../styles/tokens';
import { AppText } from './ui/AppText';

export function MethodBadge({ method }: { method: HttpMethod }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {method}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs / 2,
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.full,
  },
}));

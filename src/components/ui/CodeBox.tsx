import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { cornerRadius, elementSize, spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';

interface CodeBoxProps {
  text: string;
  maxLineCount?: number;
}

export function CodeBox({ text, maxLineCount }: CodeBoxProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {/* Android ignores numberOfLines on selectable text. */}
      <AppText variant="code" numberOfLines={maxLineCount} selectable={maxLineCount === undefined}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderWidth: elementSize.border,
    borderColor: colors.border,
    borderRadius: cornerRadius.card,
    backgroundColor: colors.inputFill,
  },
}));

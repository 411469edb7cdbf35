import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '../../styles/commonStyles';
import { elementSize, spacingScale, textStyles } from '../../styles/tokens';
import { AppText } from './AppText';

interface FieldLabelProps {
  text: string;
  variant?: 'label' | 'sectionTitle';
  action?: ReactNode;
}

/** The title of a form field or a section, with an optional action at its end. */
export function FieldLabel({ text, variant = 'label', action }: FieldLabelProps) {
  const isSection = variant === 'sectionTitle';
  // The action's touch target extends into the surrounding gaps, so it adds no height.
  const actionMargin = (textStyles[variant].lineHeight - elementSize.touchTarget) / 2;

  return (
    <View style={styles.row}>
      <AppText
        role={isSection ? 'heading' : undefined}
        variant={variant}
        color={isSection ? 'secondaryText' : 'text'}
        style={commonStyles.shrink}
      >
        {text}
      </AppText>
      {action && (
        <View style={[commonStyles.shrink, { marginVertical: actionMargin }]}>{action}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.md,
  },
});

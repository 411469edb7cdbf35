import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { commonStyles } from '../../styles/commonStyles';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { elementSize, MAX_BAR_FONT_SCALE, spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a cross, for a screen whose changes are discarded. */
  onCancel?: () => void;
  logo?: ReactNode;
  /** The actions at the end. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, onCancel, logo, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasNavigationButton = Boolean(onBack ?? onCancel);

  return (
    <View style={[styles.header, hasNavigationButton && styles.headerWithButton]}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      {onCancel && <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />}
      {logo}
      {title !== undefined && (
        <AppText
          role="heading"
          variant={hasNavigationButton ? 'heading2' : 'heading1'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={commonStyles.fill}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: elementSize.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  headerWithButton: { paddingLeft: spacingScale.xs, gap: spacingScale.xs },
}));

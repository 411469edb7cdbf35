import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorKey } from '../../models/ActionButton';
import type { IconName } from '../../models/icons';
import { cornerRadius, iconSize, spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface BannerProps {
  icon: IconName;
  colorKey: ColorKey;
  title: string;
  messages?: string[];
  actions?: ReactNode;
  onDismiss?: () => void;
}

export function Banner({ icon, colorKey, title, messages, actions, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();

  return (
    <View
      role="alert"
      collapsable={false}
      style={[styles.banner, { backgroundColor: tints[colorKey] }]}
    >
      <Icon name={icon} color={colorKey} size={iconSize.md} />
      <View style={styles.content}>
        <AppText variant="subtextStrong" color={colorKey}>
          {title}
        </AppText>
        {messages?.map((message) => (
          <AppText key={message} variant="subtext">
            {message}
          </AppText>
        ))}
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            color={colorKey}
            size={iconSize.md}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacingScale.md,
    padding: spacingScale.md,
    borderRadius: cornerRadius.card,
  },
  content: { flex: 1, gap: spacingScale.xs, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.xxl,
    marginTop: -spacingScale.xs,
    marginBottom: -spacingScale.md,
  },
  dismissButton: { margin: -spacingScale.md },
});

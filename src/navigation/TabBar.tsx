import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { commonStyles } from '../styles/commonStyles';
import { createThemedStyles } from '../styles/createThemedStyles';
import { elementSize, MAX_BAR_FONT_SCALE } from '../styles/tokens';

const TABS = [
  { name: 'Buttons', labelKey: 'tabs.buttons', icon: 'view-grid' },
  { name: 'Settings', labelKey: 'tabs.settings', icon: 'cog' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'blue' : 'secondaryText';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && commonStyles.pressed]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <AppText variant="footnote" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t(labelKey)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, minHeight: elementSize.bar, alignItems: 'center', justifyContent: 'center' },
}));

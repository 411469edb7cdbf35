import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import type { IconName } from '../../models/icons';
import { commonStyles } from '../../styles/commonStyles';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { ColorName } from '../../styles/themes';
import { elementSize, iconSize, spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  onPress: () => void;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** A chevron by default; null for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor = 'secondaryText',
  leading,
  trailing = <Icon name="chevron-right" color="secondaryText" size={iconSize.md} />,
  isDestructive,
  isDisabled,
  role = 'button',
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const destructiveColor = isDestructive ? 'red' : undefined;
  // A disabled row stays readable, because its subtitle says how to enable it.
  const stateColor = isDisabled ? 'secondaryText' : destructiveColor;
  const detailText = [subtitle, value].filter(Boolean).join(', ');

  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={title}
      // The name stays the title alone, and a screen reader reads the details after it.
      accessibilityValue={{ text: detailText }}
      disabled={isDisabled}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {leading}
      {icon && <Icon name={icon} color={stateColor ?? iconColor} />}
      <View style={styles.content}>
        <View style={commonStyles.shrink}>
          <AppText variant="rowTitle" color={stateColor ?? 'text'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="subtext" color="secondaryText" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="secondaryText" numberOfLines={1} style={commonStyles.shrink}>
            {value}
          </AppText>
        ) : null}
      </View>
      <View style={isDisabled && commonStyles.disabled}>{trailing}</View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  row: {
    minHeight: elementSize.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
  pressed: { backgroundColor: tints.gray },
  // The value wraps below the title when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacingScale.md,
  },
}));

import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStyles } from '../../styles/commonStyles';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { cornerRadius, elementSize, spacingScale } from '../../styles/tokens';
import { AppText } from './AppText';
import { Overlay } from './Overlay';
import type { OverlayController } from './useOverlay';

interface BottomSheetProps {
  controller: OverlayController;
  title: string;
  subtitle?: string;
  illustration?: ReactNode;
  /** Set if the children are ListRows, which bring their own horizontal padding. */
  isMenu?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  controller,
  title,
  subtitle,
  illustration,
  isMenu,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { progress } = controller;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));

  return (
    <Overlay controller={controller} label={title}>
      <View style={[styles.position, { paddingTop: insets.top + spacingScale.xxl }]}>
        <Animated.View style={[styles.sheet, commonStyles.contentWidth, slideStyle]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + spacingScale.md }}
          >
            <View style={[styles.header, isMenu && styles.menuHeader]}>
              {illustration}
              <View style={commonStyles.fill}>
                <AppText role="heading" variant="heading2">
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="subtext" color="secondaryText" numberOfLines={2}>
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
            </View>
            <View style={isMenu ? styles.menu : styles.content}>{children}</View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    marginHorizontal: spacingScale.xl,
    paddingTop: spacingScale.xl,
    paddingBottom: spacingScale.lg,
  },
  menuHeader: { borderBottomWidth: elementSize.border, borderBottomColor: colors.border },
  menu: { paddingHorizontal: spacingScale.xs, paddingTop: spacingScale.sm },
  content: { paddingHorizontal: spacingScale.xl, gap: spacingScale.md },
}));

import { useEffect, useRef } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

import { STATUS_APPEARANCE } from '../../components/statusAppearance';
import { StatusLabel } from '../../components/StatusLabel';
import { useTheme } from '../../contexts/ThemeContext';
import type { ButtonStatus } from '../../models/buttonStatus';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { animationDurationMs, elementSize, spacingScale } from '../../styles/tokens';
import { ResultAge } from './ResultAge';

const FADE_START_OPACITY = 0.3;

interface StatusStripProps {
  buttonId: string;
  status: ButtonStatus;
  finishedAt: string | undefined;
}

export function StatusStrip({ buttonId, status, finishedAt }: StatusStripProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const { state } = status;
  const { colorKey, isTinted } = STATUS_APPEARANCE[state];
  const opacity = useSharedValue(1);
  const previousRef = useRef({ buttonId, state });

  // A recycled tile gets another button's state while the list scrolls, and must not fade for that.
  useEffect(() => {
    if (previousRef.current.buttonId === buttonId && previousRef.current.state !== state) {
      opacity.set(FADE_START_OPACITY);
      opacity.set(withTiming(1, { duration: animationDurationMs.fade }));
    }
    previousRef.current = { buttonId, state };
  }, [buttonId, state, opacity]);

  const tintStyle = { backgroundColor: tints[colorKey], borderTopColor: tints[colorKey] };
  return (
    <Animated.View style={[styles.strip, isTinted && tintStyle, { opacity }]}>
      <StatusLabel status={status} />
      {finishedAt && <ResultAge finishedAt={finishedAt} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    minHeight: elementSize.statusStrip,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacingScale.md,
    paddingRight: spacingScale.xs,
    paddingVertical: spacingScale.xs,
    borderTopWidth: elementSize.border,
    borderTopColor: colors.border,
  },
}));

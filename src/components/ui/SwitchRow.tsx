import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { animationDurationMs, cornerRadius } from '../../styles/tokens';
import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 44;
const TRACK_PADDING = 3;
const THUMB_SIZE = 20;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is one touch target and one screen reader stop. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: animationDurationMs.fade }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: cornerRadius.full,
    backgroundColor: colors.inputOutline,
  },
  activeTrack: { backgroundColor: colors.blue },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: cornerRadius.full,
    backgroundColor: colors.switchThumb,
  },
}));

import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { Icon } from './ui/Icon';

const SMALL_SIZE = 28;
const LARGE_SIZE = 72;

export function AppLogo({ isLarge }: { isLarge?: boolean }) {
  const styles = useStyles();
  const size = isLarge ? LARGE_SIZE : SMALL_SIZE;
  return (
    <View style={[styles.logo, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Icon name="lightning-bolt" color="onAccent" size={Math.round(size * 0.64)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  logo: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.blue },
}));

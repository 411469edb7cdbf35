import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../styles/tokens';

/**
 * Covers its parent briefly after it mounts. Otherwise the second tap of a double tap would press
 * whichever control has just appeared under the finger, and that can send a request.
 */
export function TapShield() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timerId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { animationDurationMs, DOUBLE_TAP_TIMEOUT_MS } from '../../styles/tokens';

const TIMING = { duration: animationDurationMs.overlay };

export interface OverlayController {
  /** 0 when closed and 1 when open. */
  progress: SharedValue<number>;
  isVisible: boolean;
  /**
   * Closes the overlay and then runs `action`, because iOS cannot present a sheet, dialog or picker
   * while a modal is up. Returns false, and does nothing, if the overlay is already closing.
   */
  closeOverlay: (action?: () => void) => boolean;
  finishClosing: () => void;
}

/** Controls a sheet or dialog that opens when mounted. `onClose` must unmount it. */
export function useOverlay(onClose: () => void): OverlayController {
  const progress = useSharedValue(0);
  const [isVisible, setIsVisible] = useState(true);
  const isClosingRef = useRef(false);
  const actionRef = useRef<(() => void) | undefined>(undefined);

  function closeOverlay(action?: () => void): boolean {
    if (isClosingRef.current) {
      return false;
    }
    isClosingRef.current = true;
    actionRef.current = action;
    progress.set(withTiming(0, TIMING));
    // The modal outlasts its animation, so that a double tap cannot reach the tile below it.
    setTimeout(() => setIsVisible(false), DOUBLE_TAP_TIMEOUT_MS);
    return true;
  }

  function finishClosing(): void {
    onClose();
    actionRef.current?.();
    actionRef.current = undefined;
  }

  useEffect(() => {
    progress.set(withTiming(1, TIMING));
  }, [progress]);

  // Only iOS reports the end of the dismissal, through the modal's onDismiss.
  const handleHidden = useEffectEvent(finishClosing);
  useEffect(() => {
    if (!isVisible && Platform.OS !== 'ios') {
      handleHidden();
    }
  }, [isVisible]);

  return { progress, isVisible, closeOverlay, finishClosing };
}

import type { CarDisplay } from '../services/CarDisplay';
import type { Spec } from '../specs/NativeCarDisplayModule';

export function createNativeCarDisplay(nativeModule: Spec): CarDisplay {
  return {
    setSnapshot: (snapshot) => nativeModule.setSnapshot(snapshot),
    getRowLimit: () => nativeModule.getRowLimit(),
    addConnectionListener(listener) {
      const subscription = nativeModule.onConnectionChange(listener);
      return () => subscription.remove();
    },
    addPressListener(listener) {
      const subscription = nativeModule.onPress(listener);
      return () => subscription.remove();
    },
  };
}

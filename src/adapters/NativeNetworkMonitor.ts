import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services/AppServices';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOffline() {
      // fetch() returns a cached state, which can be stale after the app was in the background.
      return hasNoNetwork(await NetInfo.fetch()) && hasNoNetwork(await NetInfo.refresh());
    },
    addChangeListener: (listener) =>
      NetInfo.addEventListener((state) => listener(hasNoNetwork(state))),
  };
}

/** `isConnected` is no substitute: it is also false while the state is still unknown. */
function hasNoNetwork(state: NetInfoState): boolean {
  return state.type === NetInfoStateType.none;
}

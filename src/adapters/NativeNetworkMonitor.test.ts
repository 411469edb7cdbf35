import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNativeNetworkMonitor } from './NativeNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const NONE = { type: 'none', isConnected: false } as NetInfoState;
const UNKNOWN = { type: 'unknown', isConnected: false } as NetInfoState;
const LOCAL_WIFI = { type: 'wifi', isConnected: true, isInternetReachable: false } as NetInfoState;

beforeEach(() => jest.clearAllMocks());

describe('createNativeNetworkMonitor', () => {
  it('disables the reachability request', () => {
    createNativeNetworkMonitor();

    const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    { name: 'no network', cached: NONE, current: NONE, expected: true },
    { name: 'a stale cached state', cached: NONE, current: LOCAL_WIFI, expected: false },
    { name: 'Wi-Fi without internet', cached: LOCAL_WIFI, current: LOCAL_WIFI, expected: false },
    { name: 'an unknown state', cached: UNKNOWN, current: UNKNOWN, expected: false },
  ])('resolves isOffline to $expected for $name', async ({ cached, current, expected }) => {
    jest.mocked(NetInfo.fetch).mockResolvedValue(cached);
    jest.mocked(NetInfo.refresh).mockResolvedValue(current);

    expect(await createNativeNetworkMonitor().isOffline()).toBe(expected);
  });

  it('passes isOffline to the listener for each state', () => {
    const listener = jest.fn();
    createNativeNetworkMonitor().addChangeListener(listener);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

    [UNKNOWN, NONE, LOCAL_WIFI].forEach((state) => emitState(state));

    expect(listener.mock.calls).toEqual([[false], [true], [false]]);
  });
});

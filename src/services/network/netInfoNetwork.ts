import type { default as NetInfo, NetInfoState } from '@react-native-community/netinfo';

import type { Network, NetworkState } from './network';

type NetInfoApi = Pick<typeof NetInfo, 'addEventListener' | 'configure' | 'refresh'>;

function toNetworkState(state: NetInfoState): NetworkState {
  // Android itself reports `isInternetReachable`; it is false behind a captive portal.
  if (!state.isConnected || state.isInternetReachable === false) return 'offline';
  return state.details?.isConnectionExpensive ? 'metered' : 'unmetered';
}

export function createNetInfoNetwork(netInfo: NetInfoApi): Network {
  // The library's own reachability test would request a Google URL.
  netInfo.configure({ reachabilityShouldRun: () => false });

  return {
    fetchState: async () => toNetworkState(await netInfo.refresh()),
    onStateChange(listener) {
      let previousState: NetworkState | null = null;
      // NetInfo also calls its listeners after each `refresh`, whether or not anything changed.
      return netInfo.addEventListener((netInfoState) => {
        const state = toNetworkState(netInfoState);
        if (state === previousState) return;
        previousState = state;
        listener(state);
      });
    },
  };
}

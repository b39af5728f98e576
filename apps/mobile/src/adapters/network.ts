import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import type { Network } from '../ports/network';

export function createNetwork(apiBaseUrl: string): Network {
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/$/, ''),
    fetch: (input, init) => fetch(input, init),
    addConnectionListener(listener) {
      const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
      return () => subscription.remove();
    },
    isOnWifi: async () => (await getNetworkStateAsync()).type === NetworkStateType.WIFI,
  };
}

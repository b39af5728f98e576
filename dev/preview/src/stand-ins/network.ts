import type { Network } from '@business-travel/mobile/src/ports/network';

export const network: Network = {
  // Browser tests store the address of their own server.
  apiBaseUrl: localStorage.getItem('api-base-url') ?? `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`,
  fetch: (input, init) => fetch(input, init),
  addConnectionListener(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), controller);
    addEventListener('offline', () => listener(false), controller);
    return () => controller.abort();
  },
  isOnWifi: () => Promise.resolve(navigator.onLine),
};

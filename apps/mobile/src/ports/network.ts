export interface Network {
  /** The backend's address, without a trailing slash. */
  apiBaseUrl: string;
  fetch: typeof fetch;
  /** Returns a function that removes `listener`. A connection does not imply that the backend is reachable. */
  addConnectionListener(listener: (isConnected: boolean) => void): () => void;
  isOnWifi(): Promise<boolean>;
}

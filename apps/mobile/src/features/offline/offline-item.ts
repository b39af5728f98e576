export const ITEM_KINDS = [
  'documents',
  'guides',
  'airports',
  'areas',
  'visas',
  'weather',
  'rates',
  'emergency',
] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** One thing that a trip needs without a connection. */
export interface OfflineItem {
  kind: ItemKind;
  /** The backend is building a `preparing` item, and has no data for an `unavailable` one. */
  state: 'ready' | 'missing' | 'preparing' | 'unavailable';
  /** On disk if the item is ready, and otherwise still to download. 0 when unknown or not a file. */
  sizeBytes: number;
}

export function isPending({ state }: OfflineItem): boolean {
  return state === 'missing' || state === 'preparing';
}

export function isReady({ state }: OfflineItem): boolean {
  return state === 'ready';
}

/** A map area whose size an earlier attempt has recorded. It downloads on Wi-Fi or on request. */
export function isQueuedArea({ kind, state, sizeBytes }: OfflineItem): boolean {
  return kind === 'areas' && state === 'missing' && sizeBytes > 0;
}

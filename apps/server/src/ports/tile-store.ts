export interface TileStore {
  /** An uncompressed vector tile in the Protomaps schema, or null where the store has no data. */
  readTile(zoom: number, x: number, y: number): Promise<Uint8Array<ArrayBuffer> | null>;
}

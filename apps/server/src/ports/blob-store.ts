/** A key is a relative path such as `attachments/<userId>/<attachmentId>`. */
export interface BlobStore {
  /** Replaces the blob atomically: a reader gets the old bytes or the new ones. */
  writeBlob(key: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  readBlob(key: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Succeeds when `key` does not exist. */
  deleteBlob(key: string): Promise<void>;
}

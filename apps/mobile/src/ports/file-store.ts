export interface FileEntry {
  name: string;
  sizeBytes: number;
}

export interface TransferOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export interface UploadResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** Durable files. A path is relative to the app's directory, which moves when iOS updates the app. */
export interface FileStore {
  /** A `file://` URL, whether or not the file exists. Never store it. */
  getFileUrl(path: string): string;
  /** A URI for an image or PDF view, or null if the file does not exist. */
  getDisplayUri(path: string): Promise<string | null>;
  /** Includes subdirectories, so a name can contain slashes. A missing directory is empty. */
  listFiles(directory: string): Promise<FileEntry[]>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Lower-case hexadecimal. It reads the whole file into memory. */
  computeSha256(path: string): Promise<string>;
  /** Like the other writing methods, it creates parent directories and replaces an existing file. */
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Copies a file from a picker or the camera, and resolves to its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  moveFile(sourcePath: string, path: string): Promise<void>;
  /** Like `deleteDirectory`, it succeeds if the path does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Streams a GET response to `path`, and resolves to its size in bytes. Rejects for a status other than 2xx. */
  downloadFile(path: string, options: TransferOptions): Promise<number>;
  /** Streams `path` as the body of a PUT request. */
  uploadFile(path: string, options: TransferOptions): Promise<UploadResponse>;
}

export class StorageFullError extends Error {}

export class PhotoAccessDeniedError extends Error {}

export class FileTooLargeError extends Error {
  constructor(
    sizeBytes: number,
    readonly maxBytes: number,
  ) {
    super(`sizeBytes (${sizeBytes}) exceeds maxBytes (${maxBytes})`);
  }
}

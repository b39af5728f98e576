import { ApiError, UnreachableError } from './api';
import { FileTooLargeError, PhotoAccessDeniedError, StorageFullError } from './files';
import { reportError } from './report-error';

/** A failure whose `message` is already translated for the user. */
export class UserFacingError extends Error {}

const EXPECTED_ERROR_CLASSES = [
  ApiError,
  UnreachableError,
  FileTooLargeError,
  PhotoAccessDeniedError,
  StorageFullError,
  UserFacingError,
];

/** Ignores the failures that a correct app also meets, such as a lost connection. */
export function reportUnexpectedError(error: unknown): void {
  if (!EXPECTED_ERROR_CLASSES.some((errorClass) => error instanceof errorClass)) reportError(error);
}

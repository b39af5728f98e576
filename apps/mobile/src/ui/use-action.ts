import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, UnreachableError } from '../api';
import { reportUnexpectedError, UserFacingError } from '../expected-errors';
import { FileTooLargeError, PhotoAccessDeniedError, StorageFullError } from '../files';
import { useFormatter } from '../i18n';
import { useToast } from './toast';

export interface Action<TArguments extends unknown[]> {
  runAction: (...parameters: TArguments) => void;
  /** For the `state` of the button that starts the action. */
  state: 'enabled' | 'busy';
}

/** Says in the user's words why an operation failed and what to do. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  return (error) => {
    if (error instanceof UserFacingError) return error.message;
    if (error instanceof PhotoAccessDeniedError) return t('files.photoAccessDenied');
    if (error instanceof StorageFullError) return t('files.storageFull');
    if (error instanceof FileTooLargeError)
      return t('files.tooLarge', { limit: formatFileSize(error.maxBytes) });
    if (error instanceof UnreachableError) return t('errors.offline');
    if (error instanceof ApiError)
      return t(error.code === 'rate_limited' ? 'errors.rateLimited' : 'errors.server');
    return t('errors.unexpected');
  };
}

/** Wraps what a button does: a second tap is ignored while it runs, and a failure shows a toast. */
export function useAction<TArguments extends unknown[]>(
  performAction: (...parameters: TArguments) => Promise<unknown>,
): Action<TArguments> {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function handleFailure(error: unknown): void {
    reportUnexpectedError(error);
    showToast({ kind: 'error', message: getErrorMessage(error) });
  }

  function runAction(...parameters: TArguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void performAction(...parameters)
      .catch(handleFailure)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, state: isRunning ? 'busy' : 'enabled' };
}

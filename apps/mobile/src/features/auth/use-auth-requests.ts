import { SessionSchema, type AuthCodePurpose } from '@business-travel/domain/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createApiClient, getErrorCode } from '../../api';
import { useLocale } from '../../i18n';
import { useAppServices } from '../../services';
import { useErrorMessage } from '../../ui';

interface AuthRequests {
  /** Resolves to false on failure. */
  requestCode: (email: string, purpose: AuthCodePurpose) => Promise<boolean>;
  /** Posts `body` to a route that returns a session, and signs in. Resolves to false on failure. */
  requestSession: (path: string, body: object) => Promise<boolean>;
  /** Why the last request failed, in the user's words. */
  errorMessage: string | undefined;
}

export function useAuthRequests(): AuthRequests {
  const { t } = useTranslation('auth');
  const { adapters, sessionManager } = useAppServices();
  const locale = useLocale();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  const api = createApiClient(adapters.network);

  function describeError(error: unknown): string {
    if (getErrorCode(error) === 'invalid_credentials') return t('errors.invalidCredentials');
    if (getErrorCode(error) === 'invalid_code') return t('errors.invalidCode');
    return getErrorMessage(error);
  }

  async function trackRequest(request: Promise<unknown>): Promise<boolean> {
    setErrorMessage(undefined);
    try {
      await request;
      return true;
    } catch (error) {
      setErrorMessage(describeError(error));
      return false;
    }
  }

  async function createSession(path: string, body: object): Promise<void> {
    await sessionManager.startSession(
      await api.requestJson(path, SessionSchema, { method: 'post', json: { ...body, locale } }),
    );
  }

  return {
    errorMessage,
    requestCode: (email, purpose) =>
      trackRequest(api.sendRequest('auth/codes', { method: 'post', json: { email, purpose, locale } })),
    requestSession: (path, body) => trackRequest(createSession(path, body)),
  };
}

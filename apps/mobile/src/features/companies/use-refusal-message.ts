import { SSO_FAILURES } from '@business-travel/domain/companies';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api';
import { reportUnexpectedError, UserFacingError } from '../../expected-errors';
import { useErrorMessage } from '../../ui';

const REFUSAL_CODES = [
  ...SSO_FAILURES,
  'sso_not_configured',
  'forbidden',
  'last_manager',
  'already_member',
  'incident_closed',
  'not_found',
] as const;

/** Like `useErrorMessage`, and it also explains the refusals of the company routes. */
export function useRefusalMessage(): (error: unknown) => string {
  const { t } = useTranslation('companies');
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const code = REFUSAL_CODES.find((candidate) => candidate === getErrorCode(error));
    return code ? t(`refusals.${code}`) : getErrorMessage(error);
  };
}

/** A rejection handler that makes `useAction` show the message from `useRefusalMessage`. */
export function useThrowRefusal(): (error: unknown) => never {
  const getRefusalMessage = useRefusalMessage();
  return (error) => {
    reportUnexpectedError(error);
    throw new UserFacingError(getRefusalMessage(error));
  };
}

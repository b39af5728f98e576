import { profilesTable } from '@business-travel/domain/accounts';
import { definePushListener } from '../../sync';
import { publishVisaRules } from './visa-rules';

export const passportListener = definePushListener(profilesTable, ({ transaction, userId, now }) =>
  publishVisaRules(transaction, [userId], now),
);

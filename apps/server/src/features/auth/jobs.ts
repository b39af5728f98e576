import { AUTH_CODE_LIFETIME_MIN, AuthCodeRequestSchema } from '@business-travel/domain/auth';
import { getTranslator } from '../../i18n';
import { defineJob, defineScheduledJob, URGENT_PRIORITY } from '../../jobs';
import { findUserByEmail } from '../accounts';
import { issueAuthCode } from './auth-codes';

/** The job, not the route, looks up the account, so the response is the same for every address. */
export const sendAuthCodeJob = defineJob(
  {
    name: 'send-auth-code',
    priority: URGENT_PRIORITY,
    payloadSchema: AuthCodeRequestSchema,
    maxAttemptCount: 5,
  },
  async (context, { email, purpose, locale }) => {
    const t = getTranslator(locale, 'auth');
    const { mailer } = context.adapters;
    const isRegistered = (await findUserByEmail(context.database, email)) !== undefined;
    if (purpose !== 'sign_up' && !isRegistered) return;
    if (purpose === 'sign_up' && isRegistered) {
      await mailer.sendMail({
        to: email,
        subject: t('alreadyRegistered.subject'),
        text: t('alreadyRegistered.text'),
      });
      return;
    }
    const code = await issueAuthCode(context, email, purpose);
    const text = t('codeText', { code, minutes: AUTH_CODE_LIFETIME_MIN });
    await mailer.sendMail({ to: email, subject: t(`codeSubject.${purpose}`), text });
  },
);

export const deleteExpiredCredentialsJob = defineScheduledJob(
  { name: 'delete-expired-credentials', schedule: '17 * * * *' },
  async ({ database, adapters }) => {
    await database.deleteFrom('authCodes').where('expiresAt', '<=', adapters.clock.now()).execute();
    await database.deleteFrom('sessions').where('expiresAt', '<=', adapters.clock.now()).execute();
  },
);

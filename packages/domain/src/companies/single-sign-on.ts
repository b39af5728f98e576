import * as v from 'valibot';
import { Sha256Schema } from '../attachments';
import { EmailSchema } from '../auth';
import { LocaleSchema } from '../locales';

/** Where the browser returns to, with the query parameter `code` or `error`. */
export const SSO_APP_URL = 'businesstravel://company-sign-on';

export const SSO_FAILURES = ['provider_failed', 'address_refused', 'membership_refused'] as const;
export type SsoFailure = (typeof SSO_FAILURES)[number];

const SecretSchema = v.pipe(v.string(), v.minLength(32), v.maxLength(128));

export const SsoStartRequestSchema = v.object({
  email: EmailSchema,
  locale: LocaleSchema,
  /** The SHA-256 of `appVerifier`, which binds the sign-on to the app instance that started it. */
  appChallenge: Sha256Schema,
});
export type SsoStartRequest = v.InferOutput<typeof SsoStartRequestSchema>;
export const SsoStartResponseSchema = v.object({ authorizationUrl: v.string() });

export const SsoFinishRequestSchema = v.object({ code: SecretSchema, appVerifier: SecretSchema });
export type SsoFinishRequest = v.InferOutput<typeof SsoFinishRequestSchema>;

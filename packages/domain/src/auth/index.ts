import * as v from 'valibot';
import { DisplayNameSchema } from '../accounts';
import { LocaleSchema } from '../locales';
import { IdSchema } from '../records';
import { normalizeTypedText } from '../text';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
export const AUTH_CODE_LENGTH = 8;
export const AUTH_CODE_LIFETIME_MIN = 15;

export const EmailSchema = v.pipe(
  v.string(),
  v.maxLength(254, 'invalidEmail'),
  v.transform(normalizeTypedText),
  v.trim(),
  v.toLowerCase(),
  v.rfcEmail('invalidEmail'),
);

/** NFKC makes a password independent of how the keyboard composes accented letters. */
const PasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty('required'),
  v.maxLength(MAX_PASSWORD_LENGTH, 'tooLong'),
  v.normalize('NFKC'),
);
const NewPasswordSchema = v.pipe(PasswordSchema, v.minLength(MIN_PASSWORD_LENGTH, 'passwordTooShort'));

const AuthCodeSchema = v.pipe(
  v.string(),
  v.transform((code) => normalizeTypedText(code).replace(/[\s-]/g, '')),
  v.digits('invalidCode'),
  v.length(AUTH_CODE_LENGTH, 'invalidCode'),
);

export const AuthCodeRequestSchema = v.object({
  email: EmailSchema,
  purpose: v.picklist(['sign_up', 'sign_in', 'password_reset']),
  locale: LocaleSchema,
});
export type AuthCodeRequest = v.InferOutput<typeof AuthCodeRequestSchema>;
export type AuthCodePurpose = AuthCodeRequest['purpose'];

export const SignUpRequestSchema = v.object({
  email: EmailSchema,
  code: AuthCodeSchema,
  password: NewPasswordSchema,
  displayName: DisplayNameSchema,
  locale: LocaleSchema,
});
export type SignUpRequest = v.InferOutput<typeof SignUpRequestSchema>;

export const PasswordSignInRequestSchema = v.object({ email: EmailSchema, password: PasswordSchema });
export type PasswordSignInRequest = v.InferOutput<typeof PasswordSignInRequestSchema>;

export const CodeSignInRequestSchema = v.object({ email: EmailSchema, code: AuthCodeSchema });
export type CodeSignInRequest = v.InferOutput<typeof CodeSignInRequestSchema>;

export const PasswordResetRequestSchema = v.object({
  email: EmailSchema,
  code: AuthCodeSchema,
  password: NewPasswordSchema,
});
export type PasswordResetRequest = v.InferOutput<typeof PasswordResetRequestSchema>;

export const SessionSchema = v.object({ token: v.string(), userId: IdSchema, email: v.string() });
export type Session = v.InferOutput<typeof SessionSchema>;

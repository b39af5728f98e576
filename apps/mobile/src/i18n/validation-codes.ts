import common from './locales/en/common.json';

export function isValidationCode(code: string): code is keyof typeof common.validation {
  return Object.hasOwn(common.validation, code);
}

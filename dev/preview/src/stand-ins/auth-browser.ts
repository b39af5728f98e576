import type { AuthBrowser } from '@business-travel/mobile/src/ports/auth-browser';

export const authBrowser: AuthBrowser = {};

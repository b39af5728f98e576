import type { AuthBrowser } from '../ports/auth-browser';

export const authBrowser: AuthBrowser = {};

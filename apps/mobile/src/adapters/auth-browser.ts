import { SSO_APP_URL } from '@business-travel/domain/companies';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from '../ports/auth-browser';

export const authBrowser: AuthBrowser = {
  async openAuthSession(url) {
    const result = await openAuthSessionAsync(url, SSO_APP_URL);
    return result.type === 'success' ? result.url : null;
  },
};

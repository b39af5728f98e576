import { SECOND_MS } from '@business-travel/domain/time';
import type { AuthBrowser } from '@business-travel/mobile/src/ports/auth-browser';

// The backend's opener policy detaches the popup, so the popup reports its final URL over a channel.
const channel = new BroadcastChannel('auth-browser');

if (location.pathname === '/company-sign-on' && /[?&](code|error)=/.test(location.search)) {
  channel.postMessage(location.href);
  close();
}

/** A popup window. The dev server's `SSO_APP_URL` sends it back to the preview. */
export const authBrowser: AuthBrowser = {
  openAuthSession: (url) =>
    new Promise((resolve) => {
      const popup = open(url, 'auth-browser', 'popup,width=420,height=640');
      channel.onmessage = ({ data }) => resolve(String(data));
      window.onfocus = () => popup?.closed && setTimeout(() => resolve(null), SECOND_MS);
      if (!popup) resolve(null);
    }),
};

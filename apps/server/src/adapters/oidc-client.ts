import * as openid from 'openid-client';
import type { OidcClient, OidcProvider } from '../ports/oidc-client';

/** Shorter than the app's request timeout, so that the app shows the cause. */
const TIMEOUT_SECONDS = 8;

/** Each function in `extensions` adjusts the library's configuration before discovery. */
export function createOidcClient(
  extensions: ((configuration: openid.Configuration) => void)[] = [],
): OidcClient {
  function discoverProvider({ issuer, clientId, clientSecret }: OidcProvider): Promise<openid.Configuration> {
    return openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: TIMEOUT_SECONDS,
      execute: [openid.enableNonRepudiationChecks, ...extensions],
    });
  }

  return {
    async buildAuthorizationUrl(provider, { state, nonce, codeVerifier, redirectUri, loginHint }) {
      return openid.buildAuthorizationUrl(await discoverProvider(provider), {
        scope: 'openid email profile',
        redirect_uri: redirectUri,
        login_hint: loginHint,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
        state,
        nonce,
      }).href;
    },
    async fetchIdentity(provider, callbackUrl, { state, nonce, codeVerifier }) {
      const configuration = await discoverProvider(provider);
      const tokens = await openid.authorizationCodeGrant(configuration, callbackUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      const idClaims = tokens.claims();
      if (!idClaims) throw new Error(`issuer (${provider.issuer}) returned no ID token`);
      // In the code flow, a provider may return these claims from its UserInfo endpoint only.
      const claims =
        'email_verified' in idClaims
          ? idClaims
          : await openid.fetchUserInfo(configuration, tokens.access_token, idClaims.sub);
      return {
        issuer: idClaims.iss,
        subject: idClaims.sub,
        verifiedEmail:
          claims.email_verified === true && typeof claims.email === 'string' ? claims.email : null,
        name: typeof claims.name === 'string' ? claims.name : null,
      };
    },
  };
}

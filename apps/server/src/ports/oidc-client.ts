export interface OidcProvider {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

/** The random values that tie a provider's response to one authorization request. */
export interface OidcChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface OidcIdentity {
  issuer: string;
  subject: string;
  /** Null unless the provider states that it verified the address. */
  verifiedEmail: string | null;
  name: string | null;
}

export interface OidcClient {
  buildAuthorizationUrl(
    provider: OidcProvider,
    request: OidcChecks & { redirectUri: string; loginHint: string },
  ): Promise<string>;
  /** Redeems the authorization code in `callbackUrl`. Rejects if any check fails. */
  fetchIdentity(provider: OidcProvider, callbackUrl: URL, checks: OidcChecks): Promise<OidcIdentity>;
}

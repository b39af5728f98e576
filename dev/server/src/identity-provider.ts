import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { OidcProvider } from '@business-travel/server/src/ports/oidc-client';
import { escape, startCase } from 'es-toolkit';
import Provider, { type Configuration } from 'oidc-provider';

export interface IdentityProvider extends OidcProvider {
  stop(): void;
}

const CLIENT_ID = 'business-travel';
const LOGIN_PATH = '/login/';
const LIFETIME_SECONDS = 600;

/** The subject is the address that was typed. An address that starts with "unverified" is reported as such. */
function buildConfiguration(clientSecret: string, redirectUri: string): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: clientSecret,
        redirect_uris: [redirectUri],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    pkce: { required: () => true },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    features: { devInteractions: { enabled: false } },
    interactions: { url: (_context, { uid }) => LOGIN_PATH + uid },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [name, LIFETIME_SECONDS]),
    ),
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({
        sub: email,
        email,
        email_verified: !email.startsWith('unverified'),
        name: startCase(email.replace(/@.*/, '')),
      }),
    }),
  };
}

/** Replaces the library's development pages, which load a font from the internet. It asks for no password. */
async function handleLogin(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { params } = await provider.interactionDetails(request, response);
  if (request.method === 'GET') {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(`<!doctype html><meta name="viewport" content="width=device-width"><title>Demo identity provider</title>
      <form method="post" style="font: 16px system-ui; display: grid; gap: 16px; max-width: 320px; margin: 15vh auto">
        <h1>Demo identity provider</h1>
        <label>Work e-mail <input name="email" size="32" value="${escape(String(params.login_hint))}"></label>
        <button>Sign in</button>
      </form>`);
    return;
  }
  const accountId = new URLSearchParams(await text(request)).get('email') ?? '';
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope(String(params.scope));
  await provider.interactionFinished(request, response, {
    login: { accountId },
    consent: { grantId: await grant.save() },
  });
}

/** Starts a real OpenID provider on a free loopback port, with the backend at `publicUrl` as its only client. */
export async function startIdentityProvider(publicUrl: string): Promise<IdentityProvider> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  if (typeof address !== 'object' || address === null)
    throw new Error('The identity provider has no TCP address');

  const issuer = `http://127.0.0.1:${address.port}`;
  const clientSecret = randomUUID();
  const provider = new Provider(issuer, buildConfiguration(clientSecret, `${publicUrl}/auth/sso/callback`));
  const handleProtocolRequest = provider.callback();
  server.on('request', (request, response) => {
    const handling = request.url?.startsWith(LOGIN_PATH)
      ? handleLogin(provider, request, response)
      : handleProtocolRequest(request, response);
    handling.catch(() => response.writeHead(400).end('This sign-in has expired. Start again from the app.'));
  });

  return {
    issuer,
    clientId: CLIENT_ID,
    clientSecret,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

import { INVALID_SESSION_CODE } from '@business-travel/domain/api';
import * as v from 'valibot';
import { createApiClient, getErrorCode } from '../api';
import { coalesceCalls } from '../coalesce-calls';
import type { AppAdapters } from '../ports';
import { createStoredValue } from './stored-value';

/** Sign-out works offline, so a token waits here until the server has ended its session and its push messages. */
export interface RevocationQueue {
  enqueueToken(token: string): Promise<void>;
  revokeQueuedTokens: () => Promise<void>;
}

export function createRevocationQueue({ secureStorage, network }: AppAdapters): RevocationQueue {
  const storedTokens = createStoredValue(secureStorage, 'tokens-to-revoke', v.array(v.string()));

  async function listTokens(): Promise<string[]> {
    return (await storedTokens.readValue()) ?? [];
  }

  async function tryRevokeToken(token: string): Promise<boolean> {
    try {
      await createApiClient(network, { token }).sendRequest('auth/sign-out', { method: 'post' });
      return true;
    } catch (error) {
      return getErrorCode(error) === INVALID_SESSION_CODE;
    }
  }

  return {
    enqueueToken: async (token) => storedTokens.writeValue([...(await listTokens()), token]),
    revokeQueuedTokens: coalesceCalls(async () => {
      for (const token of await listTokens()) {
        if (!(await tryRevokeToken(token))) return;
        await storedTokens.writeValue((await listTokens()).filter((queuedToken) => queuedToken !== token));
      }
    }),
  };
}

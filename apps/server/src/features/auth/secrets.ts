import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';

/** Uses the library's defaults: argon2id with 19 MiB and 2 iterations. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret);
}

const getUnmatchableHash = once(() => hashSecret(randomUUID()));

/** Takes the same time when `storedHash` is missing, so the response time does not reveal an account. */
export async function verifySecret(storedHash: string | null | undefined, secret: string): Promise<boolean> {
  return verify(storedHash ?? (await getUnmatchableHash()), secret);
}

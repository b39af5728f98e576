import type { Session } from '@business-travel/domain/auth';
import type { AppAdapters } from '../ports';

/** The part of `AccountServices` that file operations need. */
export interface FileAccount {
  session: Session;
  adapters: Pick<AppAdapters, 'fileStore' | 'network'>;
  closeSignal: AbortSignal;
}

/** A path inside the account's directory, which sign-out deletes. */
export function getAccountPath({ session }: Pick<FileAccount, 'session'>, ...segments: string[]): string {
  return ['accounts', session.userId, ...segments].join('/');
}

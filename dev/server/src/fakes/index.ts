import { createDirectoryBlobStore } from '@business-travel/server/src/adapters/directory-blob-store';
import type { Config } from '@business-travel/server/src/config';
import type { ServerAdapters } from '@business-travel/server/src/ports';
import { FakeClock } from './fake-clock';
import { FakeMailer } from './fake-mailer';

export interface FakeAdapters extends ServerAdapters {
  clock: FakeClock;
  mailer: FakeMailer;
}

export function createFakeAdapters(config: Config): FakeAdapters {
  return {
    blobStore: createDirectoryBlobStore(config.BLOB_DIRECTORY),
    clock: new FakeClock(),
    mailer: new FakeMailer(),
  };
}

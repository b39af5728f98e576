import type { BlobStore } from './blob-store';
import type { Clock } from './clock';
import type { Mailer } from './mailer';

export interface ServerAdapters {
  blobStore: BlobStore;
  clock: Clock;
  mailer: Mailer;
}

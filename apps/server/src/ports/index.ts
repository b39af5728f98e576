import type { BlobStore } from './blob-store';
import type { Clock } from './clock';
import type { ExpenseProviders } from './expense-providers';
import type { GuideProviders } from './guide-providers';
import type { ImportProviders } from './import-providers';
import type { Mailer } from './mailer';
import type { MapProviders } from './map-providers';
import type { PushGateway } from './push-gateway';
import type { SafetyProviders } from './safety-providers';
import type { TravelDayProviders } from './travel-day-providers';

/** A provider is null when the operator has not configured it. */
export interface ServerAdapters
  extends
    ImportProviders,
    TravelDayProviders,
    SafetyProviders,
    ExpenseProviders,
    MapProviders,
    GuideProviders {
  blobStore: BlobStore;
  clock: Clock;
  mailer: Mailer;
  pushGateway: PushGateway | null;
}

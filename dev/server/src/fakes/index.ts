import { createDirectoryBlobStore } from '@business-travel/server/src/adapters/directory-blob-store';
import type { Config } from '@business-travel/server/src/config';
import type { ServerAdapters } from '@business-travel/server/src/ports';
import { createFakeExpenseProviders, type FakeExpenseProviders } from './expense-providers';
import { FakeClock } from './fake-clock';
import { FakeMailer } from './fake-mailer';
import { FakePushGateway } from './fake-push-gateway';
import { createFakeGuideProviders, type FakeGuideProviders } from './guide-providers';
import { createFakeImportProviders, type FakeImportProviders } from './import-providers';
import { createFakeMapProviders, type FakeMapProviders } from './map-providers';
import { createFakeSafetyProviders, type FakeSafetyProviders } from './safety-providers';
import { createFakeTravelDayProviders, type FakeTravelDayProviders } from './travel-day-providers';

export interface FakeAdapters
  extends
    Pick<ServerAdapters, 'blobStore'>,
    FakeImportProviders,
    FakeTravelDayProviders,
    FakeSafetyProviders,
    FakeExpenseProviders,
    FakeMapProviders,
    FakeGuideProviders {
  clock: FakeClock;
  mailer: FakeMailer;
  pushGateway: FakePushGateway;
}

export function createFakeAdapters(config: Config): FakeAdapters {
  const clock = new FakeClock();
  return {
    blobStore: createDirectoryBlobStore(config.BLOB_DIRECTORY),
    clock,
    mailer: new FakeMailer(),
    pushGateway: new FakePushGateway(),
    ...createFakeImportProviders(config, clock),
    ...createFakeTravelDayProviders(config, clock),
    ...createFakeSafetyProviders(config, clock),
    ...createFakeExpenseProviders(config, clock),
    ...createFakeMapProviders(config, clock),
    ...createFakeGuideProviders(config, clock),
  };
}

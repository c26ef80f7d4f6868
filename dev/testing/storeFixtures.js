import {FakeClock} from '../fakes/FakeClock';
import {MemoryStorage} from '../fakes/MemoryStorage';
import {StoreDriver} from './StoreDriver';
// What version 1 of the app stored. Never edit it: it stands for users' data.
import VERSION_1_DATA from './storedDataV1.json';

export {VERSION_1_DATA};

/** Returns an app that is not started yet, on the device and at the time that stored VERSION_1_DATA. */
export function createVersion1Driver() {
  const {productId, expiresAt, lastVerifiedAt} =
    VERSION_1_DATA['entitlement.v1'];
  const app = new StoreDriver({
    clock: new FakeClock({now: lastVerifiedAt}),
    storage: new MemoryStorage(
      Object.fromEntries(
        Object.entries(VERSION_1_DATA).map(([key, value]) => [
          key,
          JSON.stringify(value),
        ]),
      ),
    ),
  });
  app.services.billing.entitlement = {productId, expiresAt};
  for (const {thumbnailPath} of VERSION_1_DATA['scans.v1']) {
    app.services.thumbnailStore.files[thumbnailPath] =
      `file:///${thumbnailPath}`;
  }
  return app;
}

export function createStoredQuest({periodStart = '2027-06-07', ...fields}) {
  return {
    id: 'quest-1',
    period: 'daily',
    periodStart,
    periodEnd: periodStart,
    target: 1,
    progressKeys: [],
    isClaimed: false,
    ...fields,
  };
}

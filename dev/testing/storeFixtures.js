import {FakeClock} from '../fakes/FakeClock';
import {MemoryStorage} from '../fakes/MemoryStorage';
import {StoreDriver} from './StoreDriver';
// The released storage format. Never edit it: users' devices hold such data.
import VERSION_1_DATA from './storedDataV1.json';

export {VERSION_1_DATA};

export const VERSION_1_KEYS = Object.keys(VERSION_1_DATA);

export const getSliceName = key => key.split('.')[0];

/** Returns the fixture's values by slice name, without that of `excludedKey`. */
export function getVersion1SlicesExcept(excludedKey) {
  return Object.fromEntries(
    VERSION_1_KEYS.filter(key => key !== excludedKey).map(key => [
      getSliceName(key),
      VERSION_1_DATA[key],
    ]),
  );
}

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

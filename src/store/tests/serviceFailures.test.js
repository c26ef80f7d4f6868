import {
  createRejectedPromise,
  SERVICE_FAILURES,
} from '../../../dev/testing/serviceFailures';
import {launchStore} from '../../../dev/testing/StoreDriver';
import {PRODUCT_IDS} from '../../data/plans';
import {
  deleteScan,
  restorePurchases,
  selectHasReadFailure,
  selectIsPro,
  selectIsReady,
  selectReminder,
  selectScans,
  selectToast,
  setReminderEnabled,
} from '../index';
import {READ_TIMEOUT_MS} from '../persistence/Persistor';
import {RESTORE_TIMEOUT_MS} from '../thunks/billing';
import {SCAN_TIMEOUT_MS} from '../thunks/processPhoto';

const OPTIONAL_METHODS = [
  ['billing', 'getEntitlement'],
  ['notifier', 'cancel'],
  ['notifier', 'hasPermission'],
  ['notifier', 'schedule'],
  ['photoPicker', 'deleteTemporaryFiles'],
  ['sceneModel', 'classifyScene'],
  ['storage', 'setMany'],
  ['thumbnailStore', 'deleteThumbnail'],
  ['thumbnailStore', 'listThumbnails'],
  ['thumbnailStore', 'saveThumbnail'],
  ['widgetBridge', 'writeSnapshot'],
];

describe.each(SERVICE_FAILURES)('a service that %s', (_, createFailure) => {
  async function launchWithFailure(serviceName, methodName) {
    const app = await launchStore();
    app.services[serviceName][methodName] = jest.fn(createFailure);
    await app.restartApp();
    return app;
  }

  async function finishScan(app) {
    const result = app.scanPhoto();
    await jest.advanceTimersByTimeAsync(SCAN_TIMEOUT_MS);
    return result;
  }

  test.each(OPTIONAL_METHODS)(
    'in %s.%s does not prevent scans',
    async (serviceName, methodName) => {
      const app = await launchWithFailure(serviceName, methodName);
      await app.dispatch(setReminderEnabled(true));
      await app.enterForeground();
      app.dispatch(deleteScan((await finishScan(app)).scanId));

      expect(app.services[serviceName][methodName]).toHaveBeenCalled();
      expect(await finishScan(app)).toMatchObject({status: 'completed'});
    },
  );

  test('in sceneModel.classifyScene gives a scan on color alone', async () => {
    const app = await launchWithFailure('sceneModel', 'classifyScene');
    await finishScan(app);
    expect(app.select(selectScans)[0].sceneLabel).toBeNull();
  });

  test('in thumbnailStore.saveThumbnail gives a scan without a thumbnail', async () => {
    const app = await launchWithFailure('thumbnailStore', 'saveThumbnail');
    await finishScan(app);
    expect(app.select(selectScans)[0].thumbnailPath).toBeNull();
  });

  test('in imageProcessor.downscalePhoto fails the scan', async () => {
    const app = await launchWithFailure('imageProcessor', 'downscalePhoto');
    expect(await finishScan(app)).toEqual({status: 'failed'});
  });

  test('in storage.getItem launches the app with the read failure', async () => {
    const app = await launchWithFailure('storage', 'getItem');
    await app.advanceTime(READ_TIMEOUT_MS);
    expect(app.select(selectHasReadFailure)).toBe(true);
  });

  test('in billing.getEntitlement does not delay the launch', async () => {
    const app = await launchWithFailure('billing', 'getEntitlement');
    expect(app.select(selectIsReady)).toBe(true);
  });

  test('in billing.purchase still grants a purchase that the store made', async () => {
    const app = await launchWithFailure('billing', 'purchase');
    app.purchasePro();
    app.services.billing.entitlement = {
      productId: PRODUCT_IDS.yearly,
      expiresAt: null,
    };
    await app.enterForeground();
    expect(app.select(selectIsPro)).toBe(true);
  });

  test('in billing.restore fails the restore', async () => {
    const app = await launchWithFailure('billing', 'restore');
    const status = app.dispatch(restorePurchases());
    await app.advanceTime(RESTORE_TIMEOUT_MS);
    expect(await status).toBe('failed');
  });

  test('in notifier.requestPermission leaves the reminder off', async () => {
    const app = await launchWithFailure('notifier', 'requestPermission');
    app.dispatch(setReminderEnabled(true));
    await app.advanceTime();
    expect(app.select(selectReminder).isEnabled).toBe(false);
  });
});

test('a rejected permission request shows a toast', async () => {
  const app = await launchStore();
  app.services.notifier.requestPermission = createRejectedPromise;
  await app.dispatch(setReminderEnabled(true));
  expect(app.select(selectToast).message).toMatch(/Couldn't turn on/);
});

import {MemoryStorage} from '../../../dev/fakes/MemoryStorage';
import {launchStore, StoreDriver} from '../../../dev/testing/StoreDriver';
import {selectIsReady, selectToday, startApp, stopApp} from '../index';

test('the app is not ready before the stored state is read', () => {
  const app = new StoreDriver();
  app.dispatch(startApp());
  expect(app.select(selectIsReady)).toBe(false);
});

test('a fresh install generates an installId', async () => {
  const app = await launchStore({storage: new MemoryStorage()});
  expect(app.state.profile.installId).toEqual(expect.any(String));
});

test('a fresh install keeps its installId across launches', async () => {
  const app = await launchStore({storage: new MemoryStorage()});
  const expected = app.state.profile.installId;
  await app.restartApp();
  expect(app.state.profile.installId).toBe(expected);
});

test('a launch deletes only the thumbnails that no scan refers to', async () => {
  const app = await launchStore();
  const {thumbnailStore} = app.services;
  await app.scanPhoto();
  const expected = await thumbnailStore.listThumbnails();
  await thumbnailStore.saveThumbnail('orphan', 'file:///orphan.png');
  await app.restartApp();
  expect(await thumbnailStore.listThumbnails()).toEqual(expected);
});

test("a launch deletes the picker's temporary files", async () => {
  const app = await launchStore();
  expect(app.services.photoPicker.cleanupCount).toBe(1);
});

test('stopApp clears every timer', async () => {
  const app = await launchStore();
  app.dispatch(stopApp());
  expect(jest.getTimerCount()).toBe(0);
});

test('stopApp ends the foreground subscription', async () => {
  const app = await launchStore();
  app.dispatch(stopApp());
  await app.openAfterDays(1);
  expect(app.select(selectToday)).toBe('2027-06-07');
});

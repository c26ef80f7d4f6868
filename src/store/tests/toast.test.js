import {launchStore} from '../../../dev/testing/StoreDriver';
import {dismissToast, selectToast, showToast} from '../index';

test('dismissing a replaced toast keeps the new one', async () => {
  const app = await launchStore();
  app.dispatch(showToast('First'));
  const {id} = app.select(selectToast);
  app.dispatch(showToast('Second'));
  app.dispatch(dismissToast(id));
  expect(app.select(selectToast).message).toBe('Second');
});

import {PRODUCT_IDS} from '../../src/data/plans';
import {FakeBilling} from './FakeBilling';
import {MemoryStorage} from './MemoryStorage';

test('a purchase survives in the given storage', async () => {
  const storage = new MemoryStorage();
  await new FakeBilling({storage}).purchase(PRODUCT_IDS.lifetime);
  expect(await new FakeBilling({storage}).restore()).toEqual({
    productId: PRODUCT_IDS.lifetime,
    expiresAt: null,
  });
});

test('only the monthly and yearly plans have a trial', async () => {
  const products = await new FakeBilling().getProducts();
  expect(
    products
      .filter(product => product.trialDayCount)
      .map(product => product.plan),
  ).toEqual(['monthly', 'yearly']);
});

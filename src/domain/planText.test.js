import {describePlan} from './planText';

test('describePlan states the price that follows a trial', () => {
  expect(
    describePlan({plan: 'yearly', displayPrice: '$29.99', trialDayCount: 7})
      .terms,
  ).toMatch(/^7 days free, then \$29\.99 a year\. Renews automatically/);
});

test('describePlan labels a subscription without a trial with its price', () => {
  expect(
    describePlan({plan: 'weekly', displayPrice: '$2.49', trialDayCount: null})
      .purchaseLabel,
  ).toBe('Subscribe for $2.49 a week');
});

test('describePlan states that lifetime does not renew', () => {
  expect(describePlan({plan: 'lifetime', displayPrice: '$59.99'}).terms).toBe(
    'One payment of $59.99. Nothing renews.',
  );
});

/** In the order that the Paywall lists them. A null `period` is a single payment. */
export const PLANS = {
  yearly: {name: 'Yearly', period: 'year'},
  monthly: {name: 'Monthly', period: 'month'},
  weekly: {name: 'Weekly', period: 'week'},
  lifetime: {name: 'Lifetime', period: null},
};

/** Returns the Paywall's texts for a store product. The price and the trial come from the store. */
export function describePlan({plan, displayPrice, trialDayCount}) {
  const {name, period} = PLANS[plan];
  if (period === null) {
    return {
      name,
      price: `${displayPrice} once`,
      trial: null,
      purchaseLabel: `Buy for ${displayPrice}`,
      terms: `One payment of ${displayPrice}. Nothing renews.`,
    };
  }

  const trial = trialDayCount ? `${trialDayCount} days free` : null;
  const charge = `${displayPrice} a ${period}`;
  const payment = trial ? `${trial}, then ${charge}` : charge;
  return {
    name,
    price: `${displayPrice} / ${period}`,
    trial,
    purchaseLabel: trial
      ? `Start ${trialDayCount}-day free trial`
      : `Subscribe for ${charge}`,
    terms: `${payment}. Renews automatically until you cancel in your store account.`,
  };
}

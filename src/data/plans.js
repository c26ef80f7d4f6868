// The same ids in App Store Connect and the Play Console; see docs/release.md.
export const PRODUCT_IDS = {
  weekly: 'app.tincture.pro.weekly',
  monthly: 'app.tincture.pro.monthly',
  yearly: 'app.tincture.pro.yearly',
  lifetime: 'app.tincture.pro.lifetime',
};

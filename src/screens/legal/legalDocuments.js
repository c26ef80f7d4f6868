export const LEGAL_DOCUMENTS = {
  privacy: {
    title: 'Privacy Policy',
    summary: 'Your photos stay on your phone.',
    sections: {
      'What we collect':
        'Nothing. Tincture has no account, no ads, no analytics and no server.',
      'Your photos':
        'A photo is read on your phone and is never uploaded. Tincture keeps a small copy, without its location or other details, so that you can open the scan again. That copy is left out of phone backups, and is deleted with the scan.',
      'Your progress':
        'Your quiz answers, scans, Wardrobe and game progress are stored on this phone. They may not move with you to a new one. Reset progress in Settings, or deleting the app, removes them.',
      Sharing:
        'A share card shows only the colors of your photo, unless you choose to include the photo. It goes only where you send it.',
      'Shop links':
        "A shop link opens a search for the fragrance in your browser. The shop's own privacy policy applies there. The links carry no tracking or affiliate tags.",
      Purchases:
        'The App Store or Google Play handles payment. Tincture learns only whether you have Pro, and never sees your payment details.',
      'Reminders and widgets':
        'Both are made on your phone, from the progress stored there.',
    },
  },
  terms: {
    title: 'Terms of Use',
    summary: 'Matches are suggestions. Smell before you buy.',
    sections: {
      'Using Tincture':
        'Tincture is licensed to you for personal use, under the standard terms of the store that you got it from. It is provided as it is, as far as the law allows. Your consumer rights are not affected.',
      'The free plan':
        'You get 3 photo matches to start, then 1 each day, the top 3 results of every scan, and 5 Wardrobe saves. The daily game is free for everyone.',
      Subscriptions:
        'Weekly, monthly and yearly plans are charged to your store account, and renew automatically at the price shown unless you cancel at least 24 hours before the period ends. You can cancel at any time from Manage subscription in Settings. Deleting the app does not cancel a subscription.',
      'Free trials':
        'A free trial becomes a paid subscription unless you cancel at least 24 hours before it ends. The store decides who is eligible.',
      Lifetime:
        'Lifetime is a single payment. Buying it does not cancel a subscription that you already have.',
      Refunds:
        'The App Store or Google Play handles refunds. If Pro ends, everything in your Wardrobe stays.',
      'Fragrances and prices':
        "Fragrance and house names belong to their owners, who do not sponsor Tincture. The bottles are our own drawings, not the real ones. Prices, families and seasons are estimates. Notes are not a list of ingredients: if you have an allergy, read the product's label.",
    },
  },
};

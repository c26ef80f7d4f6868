import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';

// Keeps only the latest result. The default memoizer keeps one for every
// primitive input (date, XP total, scan id), so its cache grows with use.
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

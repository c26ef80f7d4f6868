import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './AppDriver';

export {expect};

export const test = baseTest.extend({
  /** A fresh install. Any console error or warning fails the test. */
  app: async ({page}, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });

    const app = new AppDriver(page);
    await app.launchPreview();
    await runTest(app);
    expect(problems).toEqual([]);
  },
});

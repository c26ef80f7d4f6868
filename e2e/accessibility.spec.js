import AxeBuilder from '@axe-core/playwright';
import {TOUCH_TARGET} from '../src/theme/metrics';
import {expect, test} from './support/fixtures';
import {TOURS} from './support/tours';

const APP_SELECTOR = ':is(main, [role=dialog])';
const CONTROL_ROLES = [
  'button',
  'link',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'searchbox',
];

async function findSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .include(APP_SELECTOR)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
}

function findSmallControls(page) {
  const controls = CONTROL_ROLES.map(role =>
    page.locator(APP_SELECTOR).getByRole(role),
  ).reduce((union, locator) => union.or(locator));
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        // A toast or a celebration can end between the query and this callback.
        .filter(element => element.isConnected)
        .filter(
          ({offsetWidth, offsetHeight}) =>
            Math.min(offsetWidth, offsetHeight) < minSize,
        )
        .map(element => element.ariaLabel),
    TOUCH_TARGET,
  );
}

for (const theme of ['light', 'dark']) {
  for (const [tourName, visitStates] of Object.entries(TOURS)) {
    test(`every ${tourName} state is accessible in the ${theme} theme`, async ({
      app,
      page,
    }) => {
      await app.selectPanelOption('Theme', theme);

      await visitStates(app, async stateName => {
        expect
          .soft(await findSmallControls(page), `small controls in ${stateName}`)
          .toEqual([]);
        expect
          .soft(
            await findSeriousViolations(page),
            `axe violations in ${stateName}`,
          )
          .toEqual([]);
      });
    });
  }
}

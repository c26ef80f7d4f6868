import {test} from './support/fixtures';
import {TOURS} from './support/tours';

const OUTPUT_DIRECTORY = 'build/screenshots';
// Lets windowed lists and images fill in.
const SETTLE_DELAY_MS = 400;

const DEVICES = [
  {size: '390x844', theme: 'light', textScale: '1'},
  {size: '390x844', theme: 'dark', textScale: '1'},
  {size: '320x568', theme: 'light', textScale: '1'},
  {size: '320x568', theme: 'dark', textScale: '1'},
  {size: '390x844', theme: 'light', textScale: '2'},
];

for (const {size, theme, textScale} of DEVICES) {
  const deviceName = `${size}-${theme}-text${textScale}`;

  for (const [tourName, visitStates] of Object.entries(TOURS)) {
    test(`${deviceName} ${tourName}`, async ({app, page}) => {
      await app.selectPanelOption('Size', size);
      await app.selectPanelOption('Theme', theme);
      await app.selectPanelOption('Text scale', textScale);
      const clip = await app.phone.boundingBox();
      let stateCount = 0;

      await visitStates(app, async stateName => {
        stateCount += 1;
        const fileName = `${tourName}-${String(stateCount).padStart(2, '0')}-${stateName}.png`;
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({
          clip,
          path: `${OUTPUT_DIRECTORY}/${deviceName}/${fileName}`,
        });
      });
    });
  }
}

import {createConfig} from './e2e/support/createConfig';

export default createConfig({
  // A development build keeps React's warnings, which fail a test.
  mode: 'development',
  port: 5183,
  reducedMotion: 'reduce',
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 300000,
  projects: [
    {name: 'tests', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: 'screenshots.js'},
  ],
});

import {defineConfig} from '@playwright/test';
import path from 'node:path';
import which from 'which';

/** Returns a Playwright configuration that builds the preview in `mode` and serves it on `port`. */
export function createConfig({mode, port, reducedMotion, ...overrides}) {
  const baseURL = `http://127.0.0.1:${port}`;
  const viteOptions = `--config dev/web/vite.config.mjs --mode ${mode}`;

  return defineConfig({
    forbidOnly: true,
    reporter: 'list',
    expect: {timeout: 30000},
    use: {
      actionTimeout: 30000,
      baseURL,
      contextOptions: {reducedMotion},
      launchOptions: {
        executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      },
      timezoneId: 'UTC',
      viewport: {width: 1000, height: 1000},
    },
    webServer: {
      command: `vite build ${viteOptions} && vite preview --port ${port} ${viteOptions}`,
      cwd: path.join(__dirname, '../..'),
      env: {NODE_ENV: mode},
      timeout: 180000,
      url: baseURL,
    },
    ...overrides,
  });
}

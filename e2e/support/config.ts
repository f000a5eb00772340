import { defineConfig } from '@playwright/test';

import { findChromium, ROOT_DIRECTORY } from '../../dev/scripts/processes';

/** Serves the app exported to `appDirectory` on `appPort`, and a temporary API one port higher. */
export function createConfig({
  appPort,
  appDirectory = 'dev/dist',
  serverArguments = '',
  serverEnvironment = {},
  ...overrides
}) {
  const apiUrl = `http://127.0.0.1:${appPort + 1}`;
  process.env.TEST_API_URL = apiUrl;
  return defineConfig({
    outputDir: `${ROOT_DIRECTORY}/.output/playwright`,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
      baseURL: `http://127.0.0.1:${appPort}`,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      actionTimeout: 20_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--use-fake-device-for-media-stream'],
      },
    },
    webServer: [
      {
        command: `node dev/scripts/python.js -m gatehouse_dev serve --temporary --port=${appPort + 1} ${serverArguments}`,
        url: `${apiUrl}/health`,
        cwd: ROOT_DIRECTORY,
        env: serverEnvironment,
        timeout: 600_000,
        reuseExistingServer: !process.env.CI,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
      {
        command: `npx sirv ${appDirectory} --single --gzip --etag --quiet --host 127.0.0.1`,
        env: { PORT: String(appPort) },
        port: appPort,
        cwd: ROOT_DIRECTORY,
      },
    ],
    ...overrides,
  });
}

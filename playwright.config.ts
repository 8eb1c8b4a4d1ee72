import { defineConfig } from '@playwright/test';
import which from 'which';

const previewPort = Number(process.env.APP_PORT ?? 8090);
const previewUrl = `http://localhost:${previewPort}`;

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  retries: 0,
  workers: 2,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: ['benchmarks/**', 'screenshots/**'] },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1, timeout: 600_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  use: {
    baseURL: previewUrl,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--disable-features=WebRtcHideLocalIpsWithMdns',
        '--disable-quic',
      ],
    },
  },
  webServer: {
    command: `sirv build/preview --port ${previewPort} --single --quiet`,
    url: previewUrl,
  },
});

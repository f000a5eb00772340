import { createConfig } from './support/config';

// `npm run benchmark:app` builds the address of the API, one port higher, into the bundle.
export default createConfig({
  appPort: 18_101,
  appDirectory: '.output/production',
  testDir: 'benchmarks',
  testMatch: '*.bench.ts',
  workers: 1,
  timeout: 600_000,
});

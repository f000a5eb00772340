import { createConfig } from './support/config';

export default createConfig({
  appPort: Number(process.env.PORT ?? 18_081),
  testDir: 'journeys',
  workers: 1,
});

import { fromZonedTime } from 'date-fns-tz';

import { createConfig } from './support/config';

// The demo venue is always shown at 10:42 on a Saturday in July. Workers inherit the offset.
const shownTime = fromZonedTime('2027-07-10T10:42:00', 'Europe/Paris');
process.env.CLOCK_OFFSET_SECONDS ??= String((shownTime.getTime() - Date.now()) / 1000);

const createProject = (name, width, height, locale) => ({
  name,
  testIgnore: name === 'phone' ? [] : ['states.shots.ts'],
  use: { viewport: { width, height }, locale },
});

export default createConfig({
  appPort: Number(process.env.PORT ?? 18_091),
  serverArguments: '--demo',
  testDir: 'screenshots',
  testMatch: '*.shots.ts',
  workers: 2,
  fullyParallel: true,
  globalTeardown: './support/contactSheet.ts',
  projects: [
    createProject('phone', 390, 844, 'en-GB'),
    createProject('small-french', 320, 640, 'fr-FR'),
    createProject('tablet', 1180, 820, 'en-GB'),
    createProject('desktop', 1440, 900, 'fr-FR'),
  ],
});

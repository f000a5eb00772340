import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { getControl, storeCredentials } from './device';
import { ROOT_DIRECTORY } from '../../dev/scripts/processes';
import * as en from '../../src/locales/en';
import * as fr from '../../src/locales/fr';
import { authenticateEmail } from '../../test/support/api';
import { CATALOGS } from '../../widget/src/locales';

export const SCREENSHOT_DIRECTORY = `${ROOT_DIRECTORY}/.output/screenshots`;
export const DEMO_DATE = '2027-07-10';

export const DEMO_TIMEZONE = 'Europe/Paris';
const ANIMATION_MS = 700;

/** The instants of these local times on the demo's day. */
export function listDemoInstants(...times) {
  return times.map((time) => `${DEMO_DATE}T${time}:00+02:00`);
}

export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** `app` drives the demo venue in the project's language, by the keys of its texts. */
export const test = base.extend({
  /** The widget's texts in the project's language. */
  messages: ({ locale }, provide) => provide(CATALOGS[locale.slice(0, 2)]),
  app: async ({ page, context, locale }, provide, testInfo) => {
    const i18n = createInstance();
    await i18n.init({
      lng: locale.slice(0, 2),
      resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } } },
      interpolation: { escapeValue: false },
    });
    await page.clock.setSystemTime(Date.now() + Number(process.env.CLOCK_OFFSET_SECONDS) * 1000);
    const owner = await authenticateEmail('owner@example.org');
    const [park, castle] = (await owner.get('/locations')).items;

    await provide({
      owner,
      park,
      castle,
      t: i18n.t,
      async openAs(roleOrClient, path = '/', locationId = park.id) {
        const apiClient =
          typeof roleOrClient === 'string'
            ? await authenticateEmail(`${roleOrClient}@example.org`)
            : roleOrClient;
        await storeCredentials(context, apiClient.token, locationId);
        await page.goto(path);
      },
      press: (key, role = 'button', values = {}) =>
        getControl(page, i18n.t(key, values), role).click(),
      fill: (key, text) => page.getByLabel(i18n.t(key), { exact: true }).last().fill(text),
      /** Saves a picture, and on the phone reports what axe-core finds. */
      async capture(name, { isLoading = false } = {}) {
        await page.getByRole('heading').or(page.getByRole('progressbar')).first().waitFor();
        if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({
          path: `${SCREENSHOT_DIRECTORY}/${testInfo.project.name}/${name}.png`,
        });
        if (testInfo.project.name === 'phone')
          expect.soft(await findSeriousViolations(page), name).toEqual([]);
      },
    });
  },
});

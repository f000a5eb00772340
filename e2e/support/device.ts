/** Opens the app in a new browser context, signed in as `apiClient`. */
export async function openDevice(
  browser,
  apiClient,
  { path = '/', locationId = null, ...contextOptions } = {},
) {
  const context = await browser.newContext(contextOptions);
  if (apiClient) await storeCredentials(context, apiClient.token, locationId);
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

export function storeCredentials(context, token, locationId) {
  return context.addInitScript(
    (values) => Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value)),
    {
      'gatehouse.token': token,
      'gatehouse.preferences': JSON.stringify({ state: { locationId }, version: 0 }),
    },
  );
}

/** Makes the browser context a device of the till. Call it before the first page opens. */
export function storeTill(context, tillId) {
  return context.addInitScript(
    (value) => localStorage.setItem('gatehouse.till', value),
    JSON.stringify({ state: { tillId }, version: 0 }),
  );
}

/** The visible control with this name; when a sheet is open, the one in the sheet. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function scanWithKeyboard(page, code) {
  await page.locator('input:focus').waitFor({ state: 'attached' });
  await page.keyboard.type(code);
  await page.keyboard.press('Enter');
}

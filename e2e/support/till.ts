/** Makes the browser context a device of the till. Call it before the first page opens. */
export function storeTill(context, tillId) {
  return context.addInitScript(
    (value) => localStorage.setItem('gatehouse.till', value),
    JSON.stringify({ state: { tillId }, version: 0 }),
  );
}

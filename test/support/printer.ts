import { waitFor } from '@testing-library/react-native';

import { useFakePrinterStore } from '../../dev/devices/fakePrinter';

/** Returns the text of each page that the fake ESC/POS printer has cut. */
export async function waitForPages(expectedCount) {
  await waitFor(() => expect(useFakePrinterStore.getState().pages).toHaveLength(expectedCount));
  const { pages } = useFakePrinterStore.getState();
  return pages.map((lines) => lines.map((line) => line.text).join('\n'));
}

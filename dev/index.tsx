import { App } from '@/app/App';
import { createServices } from '@/services/createServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { fakePrinter } from './devices/fakePrinter';
import { FakePrinterPanel } from './devices/FakePrinterPanel';
import { fakeTerminal } from './devices/fakeTerminal';
import { FakeTerminalPanel } from './devices/FakeTerminalPanel';

/** The development API listens on the host that served the app, one port higher. */
function getApiUrl(): string {
  const appHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${appHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}

const services = {
  ...createServices(getApiUrl()),
  paymentTerminal: fakeTerminal,
  createNetworkPrinter: () => fakePrinter,
};

function DevelopmentApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <FakeTerminalPanel />
      <FakePrinterPanel />
    </>
  );
}

registerRootComponent(DevelopmentApp);

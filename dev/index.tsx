import { App } from '@/app/App';
import { createServices } from '@/services/createServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

/** The development API listens on the host that served the app, one port higher. */
function getApiUrl(): string {
  const appHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${appHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}

const services = createServices(getApiUrl());

function DevelopmentApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DevelopmentApp);

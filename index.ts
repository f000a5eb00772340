import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/app/App';
import { createServices } from '@/services/createServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createServices(apiUrl);

registerRootComponent((): ReactElement => createElement(App, { services }));

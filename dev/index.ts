import Constants from 'expo-constants';
import { createElement } from 'react';

import { createServices } from '@/runtime/create-services';
import { startApp } from '@/runtime/start-app';

import { createFakeBilling } from './billing/fake-billing';
import { DevControls } from './dev-controls';
import { createDevTurntable } from './listening/create-dev-turntable';

const serverPort = process.env.EXPO_PUBLIC_API_PORT ?? 4000;

// The server runs beside the bundler, so a phone finds it at the bundler's host.
const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const services = createServices(
  process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost}:${serverPort}`,
);
const billing = createFakeBilling(services.keyValueStorage, services.clock);
const turntable = createDevTurntable(services);

startApp(
  { ...services, billing, microphone: turntable.microphone },
  createElement(DevControls, { turntable, billing }),
);

import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { createPhoneServices } from './src/device/createPhoneServices';
import { readSettings } from './src/settings';

const settings = readSettings();

registerRootComponent(
  createApp({
    ...createPhoneServices(settings.google),
    clock: Date,
    company: settings.company,
    functionsUrl: settings.functionsUrl,
    connect: async () => (await import('./src/device/connectFirebase')).connectFirebase(settings),
  }),
);

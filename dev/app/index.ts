import { createApp } from '@goreto/mobile/src/createApp';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import type * as browser from './browserServices';
import type * as phone from './phoneServices';

// Required and not imported, because the phone's native modules fail to load in a browser.
const services =
  Platform.OS === 'web'
    ? (require('./browserServices') as typeof browser).createBrowserServices()
    : (require('./phoneServices') as typeof phone).createDevPhoneServices();

registerRootComponent(createApp(services));

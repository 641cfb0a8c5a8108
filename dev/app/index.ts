import { createApp } from '@goreto/mobile/src/createApp';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { createElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type * as browser from './browserServices';
import type * as phone from './phoneServices';

// Required and not imported, because the phone's native modules fail to load in a browser.
const services =
  Platform.OS === 'web'
    ? (require('./browserServices') as typeof browser).createBrowserServices()
    : (require('./phoneServices') as typeof phone).createDevPhoneServices();

const app = createElement(createApp(services));

/** Loads the icon font that a native build links. Only a browser redraws text when a font arrives. */
function DevRoot(): ReactNode {
  const [isFontLoaded] = useFonts({
    Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  });
  return isFontLoaded || Platform.OS === 'web' ? app : null;
}

registerRootComponent(DevRoot);

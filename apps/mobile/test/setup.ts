import { configure } from '@testing-library/react-native';

globalThis.fetch = globalThis.nodeFetch;
// Hermes lacks these.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock('expo-secure-store', () => require('./secureStoreDouble'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Exported by the React Native build of the SDK, but missing from its public types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

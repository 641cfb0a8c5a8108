import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds Google sign-in's iOS URL scheme, which is the client id with its parts reversed. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  if (iosUrlScheme) {
    config.plugins?.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return config;
}

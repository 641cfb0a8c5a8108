import { ActionError } from '@goreto/core/startup';
import type { GoogleSettings } from '../settings';

export async function requestGoogleIdToken(settings: GoogleSettings): Promise<string | null> {
  try {
    // Imported on use, because the import fails in Expo Go, which lacks the native module.
    const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
    GoogleSignin.configure(settings);
    await GoogleSignin.hasPlayServices();
    const { data } = await GoogleSignin.signIn();
    // Firebase keeps the session. Forgetting the account gives the phone's next user the chooser.
    await GoogleSignin.signOut();
    return data?.idToken ?? null;
  } catch (cause) {
    throw Object.assign(new ActionError('sign_in_refused'), { cause });
  }
}

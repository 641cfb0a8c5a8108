import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { connectEmulators } from '../../../dev/client/connectEmulators';
import { createRpcClient } from '../../../dev/server/createRpcClient';
import { getUrls } from '../../../dev/stack/addresses';
import { readStackConfig } from '../../../dev/stack/environment';
import { createApp } from '../src/createApp';
import { createPhoneServices } from '../src/device/createPhoneServices';
import { textFiles } from '../src/device/textFiles';
import { navigationRef } from '../src/navigation/navigationRef';
// Transpiled here, outside the tests' timeouts.
import '../src/screens/deferredScreens';

const urls = getUrls(readStackConfig().basePort);

export const { scenario, wallet, sms } = createRpcClient(urls.panel);

afterEach(async () => {
  await getAuth().signOut();
  await deleteApp(getApp());
  for (const { name } of textFiles.list()) textFiles.remove(name);
});

/** Renders the whole app with the phone's real services, signed in as `userId` if given. */
export async function launchApp(userId) {
  const client = connectEmulators(urls, getAuth);
  if (userId) await client.accounts.signInWithToken(await scenario.createLoginToken(userId));
  const App = createApp({
    ...createPhoneServices({}),
    clock: Date,
    company: { name: 'Test Company' },
    functionsUrl: urls.functions,
    connect: async () => client,
  });
  render(<App />);
  if (userId) await screen.findByRole('button', { name: 'Open menu' });
}

export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function openPage(name, params) {
  act(() => navigationRef.navigate(name, params));
}

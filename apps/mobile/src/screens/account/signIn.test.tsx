import { randomInt } from 'node:crypto';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { screen } from '@testing-library/react-native';
import { fillField, launchApp, press, sms } from '../../../test/launchApp';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

test('a phone code leads through the name form to Home', async () => {
  const phone = `+977984${randomInt(1_000_000, 9_999_999)}`;
  await launchApp();
  await fillField('Mobile number', phone);
  await press('Text me a code');
  await screen.findByText('Check your texts');
  const [message] = await sms.listEntries(phone);
  await fillField('6-digit code', /\d{6}/.exec(message.text)[0]);
  await press('Sign in');
  await fillField('Full name', 'Nima Lama');
  await press('Start exploring');
  expect(await screen.findByText('Namaste, Nima')).toBeOnTheScreen();
});

test('a refused Google sign-in shows the error and stays on the screen', async () => {
  GoogleSignin.signIn.mockRejectedValue(new Error('DEVELOPER_ERROR'));
  await launchApp();
  await press('Sign in with Google');
  expect(await screen.findByText(/Sign-in was refused/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
});

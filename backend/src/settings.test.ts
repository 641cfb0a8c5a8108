import { expect, test } from 'vitest';
import { readSettings } from './settings';

const variables = {
  GORETO_FUNCTIONS_URL: 'https://functions.test/',
  GORETO_HASH_KEY: 'k'.repeat(32),
};

test.each(Object.keys(variables))('names the missing setting %s', (name) => {
  expect(() => readSettings({ ...variables, [name]: '' })).toThrow(`${name} is missing`);
});

test('refuses an address that is not HTTPS', () => {
  expect(() =>
    readSettings({ ...variables, GORETO_FUNCTIONS_URL: 'http://functions.test' }),
  ).toThrow('GORETO_FUNCTIONS_URL must be an HTTPS URL');
});

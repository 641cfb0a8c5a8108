import { expect, test } from 'vitest';
import { parsePhone } from './parsePhone';

test.each([
  '9841234567',
  ' 984-123 4567 ',
  '+977 9841234567',
  '009779841234567',
  '9779841234567',
  '९८४१२३४५६७',
])('reads "%s" as a Nepali mobile', (text) => {
  expect(parsePhone(text)).toBe('+9779841234567');
});

test('keeps a foreign country code', () => {
  expect(parsePhone('+49 151 23456789')).toBe('+4915123456789');
});

test.each(['', '98412', '98412345', '984123456', '98412345678', 'call me'])(
  'refuses "%s"',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);

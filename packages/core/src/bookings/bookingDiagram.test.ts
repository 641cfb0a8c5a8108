import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { BOOKING_TABLE } from './bookingTable';

test("the manual's state diagram has exactly the table's transitions", () => {
  const page = readFileSync('docs/bookings-and-money.md', 'utf8');
  const drawn = [...page.matchAll(/^ +(\w+) --> (\w+): (.+)$/gm)].flatMap(([, from, to, events]) =>
    events.split(', ').map((event) => `${from} ${event} ${to}`),
  );
  const expected = BOOKING_TABLE.flatMap(({ from, event, to }) =>
    from.map((status) => `${status} ${event} ${to}`),
  );
  expect(new Set(drawn)).toEqual(new Set(expected));
});

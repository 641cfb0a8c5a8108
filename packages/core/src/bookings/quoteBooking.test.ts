import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quoteBooking } from './quoteBooking';

const request = {
  pricePaisa: 5_000_000,
  travellers: 2,
  startDate: '2027-03-31',
  now: new Date('2027-03-01T04:00:00Z'),
};

test('takes a fifth now and the balance 7 days before departure', () => {
  expect(quoteBooking(request)).toMatchObject({
    totalPaisa: 10_000_000,
    depositPaisa: 2_000_000,
    balancePaisa: 8_000_000,
    balanceDueDate: '2027-03-24',
  });
});

test('exactly 7 days ahead is a normal deposit until midnight in Nepal', () => {
  expect(quoteBooking({ ...request, now: new Date('2027-03-24T18:14:59Z') }).depositPaisa).toBe(
    2_000_000,
  );
});

test('fewer than 7 days ahead, the deposit is the total', () => {
  expect(quoteBooking({ ...request, now: new Date('2027-03-24T18:15:00Z') })).toMatchObject({
    depositPaisa: 10_000_000,
    balancePaisa: 0,
  });
});

test('a reward never takes the total below a fifth of the gross price', () => {
  expect(quoteBooking({ ...request, discountPaisa: 9_900_000 })).toMatchObject({
    totalPaisa: 2_000_000,
    discountPaisa: 8_000_000,
  });
});

test.each([0, 21, 1.5, NaN])('refuses %d travellers', (travellers) => {
  expect(() => quoteBooking({ ...request, travellers })).toThrow('travellers_out_of_range');
});

test('deposit and balance are whole paisa that sum to the total', () => {
  const amounts = fc.record({
    pricePaisa: fc.integer({ min: 10_000, max: 1e8 }),
    travellers: fc.integer({ min: 1, max: 20 }),
    discountPaisa: fc.nat(1e6),
  });
  const property = fc.property(amounts, (values) => {
    const { depositPaisa, balancePaisa, totalPaisa } = quoteBooking({ ...request, ...values });
    expect(BigInt(depositPaisa) + BigInt(balancePaisa)).toBe(BigInt(totalPaisa));
  });
  fc.assert(property, { seed: 1 });
});

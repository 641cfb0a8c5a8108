import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';

function saveReview(backend, booking, rating, text = 'Good') {
  return backend.callAction(booking.travellerId, 'catalogue.saveReview', {
    bookingId: booking.id,
    rating,
    text,
  });
}

/** A listing with a 5-star review and a 2-star review, whose booking is returned. */
async function setUp() {
  const backend = createTestBackend();
  const departure = await backend.createDeparture();
  const [first, booking] = await Promise.all(
    [1, 2].map(() => backend.createBooking({ departure, status: 'fully_paid' })),
  );
  await backend.runSweepsAt(booking.deadlineAt);
  await saveReview(backend, first, 5);
  await saveReview(backend, booking, 2);
  const adminId = await backend.createAccount({ role: 'admin' });
  return {
    backend,
    booking,
    moderate: (action) =>
      backend.callAction(adminId, action, { reviewId: booking.id, reason: 'Abusive' }),
    readListing: () => backend.getRecord('listings', booking.listingId),
  };
}

test('a booking that is not completed cannot be reviewed', async () => {
  const backend = createTestBackend();
  await expect(
    saveReview(backend, await backend.createBooking({ status: 'fully_paid' }), 5),
  ).rejects.toThrow('review_too_early');
});

test.each([
  [0, 1, 'rating_required'],
  [6, 1, 'rating_required'],
  [5, 1001, 'text_too_long'],
])('%i stars with %i characters is refused', async (rating, length, code) => {
  const backend = createTestBackend();
  await expect(
    saveReview(backend, await backend.createBooking(), rating, 'x'.repeat(length)),
  ).rejects.toThrow(code);
});

test('saving again edits the one review', async () => {
  const { backend, booking, readListing } = await setUp();
  await saveReview(backend, booking, 4);
  expect(await readListing()).toMatchObject({
    ratingAvg: 4.5,
    ratingCount: 2,
    ratingCounts: [0, 0, 0, 1, 1],
  });
});

test('a hidden review leaves the average, even when edited', async () => {
  const { backend, booking, moderate, readListing } = await setUp();
  await moderate('staff.hideReview');
  await saveReview(backend, booking, 1);
  expect(await readListing()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('an unhidden review rejoins the average', async () => {
  const { moderate, readListing } = await setUp();
  await moderate('staff.hideReview');
  await moderate('staff.unhideReview');
  expect(await readListing()).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
});

test('hiding a review closes its reports', async () => {
  const { backend, moderate } = await setUp();
  await moderate('catalogue.reportReview');
  await moderate('staff.hideReview');
  expect(await backend.listRecords('reports')).toEqual([]);
});

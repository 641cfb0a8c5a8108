import { applyDeadlines } from '@goreto/backend/bookings/applyDeadlines';
import { awardPoints } from '@goreto/backend/rewards/awardPoints';
import { DAY_MS } from '@goreto/core';
import type { Scenario } from './Scenario';
import { bookSample } from './seedBookings';

const REVIEWER_NAMES = ['Prakash Adhikari', 'Srijana Gurung', 'Tom Keller', 'Anjali Mehta'];

// prettier-ignore
const SAMPLE_REVIEWS: [listingId: string, rating: number, text: string, reply?: string][] = [
  ['everest-base-camp-trek', 5, 'Our guide checked everyone’s oxygen each evening and never rushed us. Kala Patthar at sunrise was worth every cold step.', 'Thank you! Come back for Gokyo next time.'],
  ['everest-base-camp-trek', 5, 'The price really was final. Flights, permits and meals were all taken care of.'],
  ['everest-base-camp-trek', 4, 'A great team. The lodge at Lobuche was very basic, so bring a warm sleeping bag.'],
  ['annapurna-base-camp-trek', 5, 'So many stairs, and the sanctuary makes you forget them all. The hot springs were a perfect finish.'],
  ['annapurna-base-camp-trek', 4, 'Well organised, with good food. The jeep ride back was cramped.'],
  ['langtang-valley-trek', 5, 'Quiet trails and very kind hosts in Kyanjin.'],
  ['poon-hill-sunrise-trek', 5, 'My parents are in their sixties and managed it happily.'],
  ['mardi-himal-trek', 4, 'Short, steep and beautiful. High Camp fills up at weekends.'],
  ['upper-mustang-trek', 5, 'Like walking on another planet. Dusty in the afternoons.'],
  ['gokyo-lakes-trek', 5, 'The lakes are bluer than any picture.'],
  ['phewa-lakefront-hotel', 4, 'Lovely balcony and breakfast. Some music from next door on Friday.', 'Sorry about the noise. Ask for a garden room at weekends.'],
  ['ghandruk-gurung-homestay', 5, 'The best dal bhat of our trip, and a wonderful family.'],
  ['tandem-paragliding-over-phewa', 5, 'I was nervous, and my pilot explained everything. We flew beside a vulture!'],
  ['kathmandu-stupas-and-squares', 4, 'A lot for one day, with a guide who knew every story.'],
  ['chitwan-jungle-safari', 5, 'Five rhinos and a sloth bear.'],
  ['thamel-courtyard-hotel', 4, 'Calm for Thamel, and they kept our bags for two weeks.'],
];

/** Each review comes from a booking that was paid and completed. */
export async function seedReviews(today: Scenario): Promise<void> {
  const reviewerIds = await Promise.all(
    REVIEWER_NAMES.map((name) => today.createAccount({ name })),
  );
  for (const [index, [listingId, rating, text, reply]] of SAMPLE_REVIEWS.entries()) {
    const travellerId = reviewerIds[index % reviewerIds.length] ?? '';
    const daysAgo = 18 + index * 3;
    const booking = await bookSample(today.rewindClock(daysAgo * DAY_MS), {
      travellerId,
      listingId,
      daysAhead: 2,
      status: 'fully_paid',
    });
    const afterTrip = today.rewindClock((daysAgo - 16) * DAY_MS);
    await applyDeadlines(afterTrip.context);
    await afterTrip.callAction(travellerId, 'catalogue.saveReview', {
      bookingId: booking.id,
      rating,
      text,
    });
    if (reply)
      await afterTrip.callAction(booking.operatorId, 'catalogue.replyToReview', {
        reviewId: booking.id,
        reply,
      });
  }
  for (const booking of await today.listRecords('bookings', { status: 'completed' }))
    await awardPoints(today.context, booking);
}

import { addDoc, collection, doc, setDoc, Timestamp, updateDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { MESSAGE, THREAD, TRIP_PLAN } from './accessTable';
import { createRulesEnvironment, isAllowed } from './environment';

const { databases, seedDocument } = await createRulesEnvironment();
await seedDocument('users/traveller', {});

describe('a message', () => {
  async function canSend(changes, threadChanges) {
    await seedDocument('threads/thread', { ...THREAD, ...threadChanges });
    return isAllowed(
      addDoc(collection(databases.traveller, 'messages'), { ...MESSAGE, ...changes }),
    );
  }

  test.each([
    [0, false],
    [1, true],
    [2000, true],
    [2001, false],
  ])('of %i Devanagari characters is allowed: %s', async (length, expected) => {
    expect(await canSend({ body: 'क'.repeat(length) })).toBe(expected);
  });

  test.each([
    { senderId: 'operator' },
    { readAt: 1 },
    { sentAt: Timestamp.fromMillis(0) },
    { isPushed: true },
  ])('with %o is denied', async (changes) => {
    expect(await canSend(changes)).toBe(false);
  });

  test.each([{ blockedBy: ['operator'] }, { unreadCounts: { operator: 200 } }])(
    'to a thread with %j is denied',
    async (threadChanges) => {
      expect(await canSend({}, threadChanges)).toBe(false);
    },
  );
});

test.each([
  { userId: 'operator' },
  { days: Array(61).fill(1) },
  { estBudgetPaisa: 'free' },
  { isPremium: true },
])('a plan with a bad %# field is denied', async (changes) => {
  expect(
    await isAllowed(
      setDoc(doc(databases.traveller, 'tripPlans', TRIP_PLAN.id), { ...TRIP_PLAN, ...changes }),
    ),
  ).toBe(false);
});

test("a notice's owner can change nothing but the read mark", async () => {
  await seedDocument('notices/notice', { userId: 'traveller', isRead: false, link: 'rewards' });
  expect(
    await isAllowed(
      updateDoc(doc(databases.traveller, 'notices/notice'), { isRead: true, link: 'other' }),
    ),
  ).toBe(false);
});

test.each([
  ['tripPlans', { ...TRIP_PLAN, id: 'otherTraveller_trek' }],
  ['wishlistItems', { listingId: 'trek', addedAt: 0 }],
])("an erased user's token cannot write to %s", async (collectionName, data) => {
  const reference = doc(databases.otherTraveller, collectionName, 'otherTraveller_trek');
  expect(await isAllowed(setDoc(reference, { ...data, userId: 'otherTraveller' }))).toBe(false);
});

import { expect, test } from 'vitest';
import declared from '../../firestore.indexes.json' with { type: 'json' };

test('there are fewer than 200 composite indexes', () => {
  expect(declared.indexes.length).toBeLessThan(200);
});

test.each(['quotas', 'signInCodes', 'waitlistEntries'])(
  '%s has a TTL policy on purgeAt',
  (collectionGroup) => {
    expect(declared.fieldOverrides).toContainEqual(
      expect.objectContaining({ collectionGroup, fieldPath: 'purgeAt', ttl: true }),
    );
  },
);

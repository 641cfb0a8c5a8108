import { buildUser } from '@goreto/backend/accounts/buildUser';
import type { Context } from '@goreto/backend/context';
import { getRegistrationKey, splitWords } from '@goreto/core';
import type { SampleAccount } from './accounts';
import { createRandom } from './random';

/** Creates the Auth account and the User record, and a verified Operator for a business. */
export async function seedAccount(context: Context, account: SampleAccount): Promise<void> {
  const { id, name, role, businessName } = account;
  const { auth, collections } = context;
  const random = createRandom(id);
  const phone = `+977980${random.integer(1_000_000, 9_999_999)}`;
  const referralCode = id.toUpperCase().padEnd(8, '2');

  await auth.createUser({ uid: id, phoneNumber: phone });
  await auth.setCustomUserClaims(id, { role });
  const batch = context.db.batch();
  const email = `${id}@example.com`;
  batch.set(
    collections.users.doc(id),
    buildUser({ id, name, role, phone, email, referralCode, createdAt: context.clock.now() }),
  );
  batch.set(collections.referralCodes.doc(referralCode), { userId: id });
  if (businessName) {
    const registrationNo = `${random.integer(1000, 9999)}/07${random.integer(0, 9)}`;
    batch.set(collections.operatorProfiles.doc(id), {
      id,
      businessName,
      verifiedAt: context.clock.now(),
      ratingSum: 0,
      ratingCount: 0,
    });
    batch.set(collections.operators.doc(id), {
      id,
      userId: id,
      businessName,
      registrationNo,
      phone,
      payoutAccount: `Sample Bank, account ${random.integer(10_000_000, 99_999_999)}`,
      pan: String(random.integer(600_000_000, 699_999_999)),
      docUrls: [],
      kycStatus: 'verified',
      rejectReason: null,
      submission: null,
      submittedAt: null,
      registrationKeys: [getRegistrationKey(registrationNo)],
      nameWords: splitWords(businessName),
      isSyncPending: false,
    });
  }
  await batch.commit();
}

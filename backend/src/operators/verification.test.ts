import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';
import { setRole } from '../accounts/setRole';

async function setUp() {
  const backend = createTestBackend();
  const adminId = await backend.createAccount({ role: 'admin' });
  const applicant = await backend.submitVerification(await backend.createAccount());
  const decide = (action, { id, submission }, userId = adminId) =>
    backend.callAction(userId, action, {
      operatorId: id,
      submissionId: submission?.id,
      reason: 'Blurred photo',
    });
  return { backend, adminId, applicant, decide };
}

test('applying makes a traveller a pending operator', async () => {
  const { backend, applicant } = await setUp();
  expect(applicant.kycStatus).toBe('pending');
  expect((await backend.context.auth.getUser(applicant.id)).customClaims).toEqual({
    role: 'operator',
  });
});

test('a decision on a replaced submission is refused', async () => {
  const { backend, applicant, decide } = await setUp();
  await backend.submitVerification(applicant.id, { businessName: 'Another Name' });
  await expect(decide('staff.approveSubmission', applicant)).rejects.toThrow('submission_changed');
});

test('the second of two decisions is told that it is settled', async () => {
  const { applicant, decide } = await setUp();
  await decide('staff.approveSubmission', applicant);
  await expect(decide('staff.rejectSubmission', applicant)).rejects.toThrow('already_settled');
});

test.each(['staff.approveSubmission', 'staff.recordPayout'])(
  "%s refuses an admin's own business",
  async (action) => {
    const { backend, applicant } = await setUp();
    await setRole(backend.context, applicant.id, 'admin');
    const input = {
      operatorId: applicant.id,
      submissionId: applicant.submission.id,
      amount: '100',
      transferReference: 'T-1',
    };
    await expect(backend.callAction(applicant.id, action, input)).rejects.toThrow('forbidden');
  },
);

test('a decision is logged with ids only', async () => {
  const { backend, adminId, applicant, decide } = await setUp();
  await decide('staff.rejectSubmission', applicant);
  const [entry] = await backend.listRecords('auditEntries', { adminId, outcome: 'done' });
  expect(entry.targetIds).toEqual({
    operatorId: applicant.id,
    submissionId: applicant.submission.id,
  });
});

test("rejecting a verified operator's change keeps the old details", async () => {
  const { backend, decide } = await setUp();
  const operator = await backend.submitVerification(await backend.createOperator(), {
    businessName: 'New Name',
  });
  await decide('staff.rejectSubmission', operator);
  expect(await backend.getRecord('operators', operator.id)).toMatchObject({
    kycStatus: 'verified',
    businessName: 'Test Treks',
  });
});

test('an approved change of name reaches the listings', async () => {
  const { backend, decide } = await setUp();
  const listing = await backend.createListing();
  await decide(
    'staff.approveSubmission',
    await backend.submitVerification(listing.operatorId, { businessName: 'New Name' }),
  );
  expect((await backend.getRecord('listings', listing.id)).operatorName).toBe('New Name');
});

describe('rejecting a verified operator', () => {
  async function setUpBooked() {
    const fixture = await setUp();
    const booking = await fixture.backend.createBooking({ status: 'fully_paid' });
    return { ...fixture, booking, operator: { id: booking.operatorId } };
  }

  test('is previewed with the number and sum of live bookings', async () => {
    const { decide, operator } = await setUpBooked();
    expect(await decide('staff.previewRevocation', operator)).toEqual({
      bookingCount: 1,
      refundPaisa: 10_000_000,
    });
  });

  test('refunds the live bookings', async () => {
    const { backend, booking, decide, operator } = await setUpBooked();
    await decide('staff.revokeOperator', operator);
    expect(await backend.getRecord('bookings', booking.id)).toMatchObject({
      status: 'cancelled',
      refundedPaisa: 10_000_000,
    });
  });

  test('unpublishes the listings, even after a later approval', async () => {
    const { backend, booking, decide, operator } = await setUpBooked();
    await decide('staff.revokeOperator', operator);
    await decide('staff.approveSubmission', await backend.submitVerification(operator.id));
    expect((await backend.getRecord('listings', booking.listingId)).status).toBe('draft');
  });
});

describe("an operator's documents", () => {
  test('give no link to another user', async () => {
    const { backend, applicant } = await setUp();
    await expect(
      backend.callAction(await backend.createOperator(), 'account.getDocumentUrl', {
        fileId: applicant.docUrls[0],
      }),
    ).rejects.toThrow('not_found');
  });

  test('cannot be submitted by another user', async () => {
    const { backend, applicant } = await setUp();
    await expect(
      backend.submitVerification(await backend.createAccount(), { docUrls: applicant.docUrls }),
    ).rejects.toThrow('photo_invalid');
  });
});

describe('the admin script', () => {
  async function runScript(backend, command, userId) {
    const { phone } = await backend.getRecord('users', userId);
    await promisify(execFile)(process.execPath, [
      '--import',
      'tsx',
      'scripts/setAdmin.ts',
      command,
      phone,
      '--project',
      backend.projectId,
    ]);
  }

  test('grants the role', async () => {
    const { backend, applicant, decide } = await setUp();
    const userId = await backend.createAccount();
    await runScript(backend, 'grant', userId);
    await expect(decide('staff.approveSubmission', applicant, userId)).resolves.toBeUndefined();
  });

  test('removes the role at once, whatever an old token says', async () => {
    const { backend, adminId, applicant, decide } = await setUp();
    await runScript(backend, 'remove', adminId);
    await expect(decide('staff.approveSubmission', applicant)).rejects.toThrow('forbidden');
  });
});

import { DAY_MS, getPhotoFileId, toListingFormValues } from '@goreto/core';
import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xff, 0xd9]).toString('base64');

async function countFilesAfter(backend, dayCount) {
  backend.advanceTime(dayCount * DAY_MS);
  await backend.runSweeps();
  return (await backend.listRecords('files')).length;
}

describe('a photo', () => {
  async function setUp() {
    const backend = createTestBackend();
    const listing = await backend.createListing({ status: 'draft', photos: [] });
    const { id: photoId } = await backend.callAction(listing.operatorId, 'catalogue.uploadPhoto', {
      full: JPEG,
      thumbnail: JPEG,
    });
    const savePhotos = (photos) =>
      backend.callAction(listing.operatorId, 'catalogue.saveListing', {
        listingId: listing.id,
        content: { ...toListingFormValues(listing), photos },
      });
    return { backend, listing, photoId, savePhotos };
  }

  test('that no listing uses is deleted in both sizes after 90 days', async () => {
    const { backend } = await setUp();
    expect(await countFilesAfter(backend, 89)).toBe(2);
    expect(await countFilesAfter(backend, 1)).toBe(0);
  });

  test('that a listing uses is kept', async () => {
    const { backend, photoId, savePhotos } = await setUp();
    await savePhotos([photoId]);
    expect(await countFilesAfter(backend, 90)).toBe(2);
  });

  test('is deleted 90 days after its removal from a listing', async () => {
    const { backend, photoId, savePhotos } = await setUp();
    await savePhotos([photoId]);
    backend.advanceTime(30 * DAY_MS);
    await savePhotos([]);
    expect(await countFilesAfter(backend, 89)).toBe(2);
    expect(await countFilesAfter(backend, 1)).toBe(0);
  });

  test.each(['bookings', 'threads', 'priceAlerts'])('that %s use is kept', async (name) => {
    const { backend, listing, photoId } = await setUp();
    const { operatorId } = listing;
    await backend.context.collections[name].add({ operatorId, photoId, trip: { photoId } });
    expect(await countFilesAfter(backend, 90)).toBe(2);
  });

  test('that was stored without nextCheckAt is kept', async () => {
    const { backend, photoId } = await setUp();
    await backend.context.collections.files
      .doc(getPhotoFileId(photoId, 'full'))
      .update({ nextCheckAt: FieldValue.delete() });
    expect(await countFilesAfter(backend, 365)).toBe(2);
  });

  test('that was deleted is named by its number when an old draft is saved', async () => {
    const { photoId, savePhotos } = await setUp();
    await expect(savePhotos([photoId, 'deleted'])).rejects.toMatchObject({
      values: { context: 'missing', number: 2 },
    });
  });
});

describe('a verification document', () => {
  async function setUp() {
    const backend = createTestBackend();
    const operator = await backend.submitVerification(await backend.createAccount());
    const adminId = await backend.createAccount({ role: 'admin' });
    return { backend, operator, adminId, fileId: operator.docUrls[0] };
  }

  test('that a later submission replaced is deleted', async () => {
    const { backend, operator } = await setUp();
    await backend.submitVerification(operator.id, { businessName: 'Second Name' });
    expect(await countFilesAfter(backend, 90)).toBe(2);
  });

  test('is kept while it is approved or in review', async () => {
    const { backend, operator, adminId } = await setUp();
    await backend.callAction(adminId, 'staff.approveSubmission', {
      operatorId: operator.id,
      submissionId: operator.submission.id,
    });
    await backend.submitVerification(operator.id, { businessName: 'Second Name' });
    expect(await countFilesAfter(backend, 90)).toBe(4);
  });

  test('is audited when an admin views it', async () => {
    const { backend, operator, adminId, fileId } = await setUp();
    await backend.callAction(adminId, 'account.getDocumentUrl', { fileId });
    expect(await backend.listRecords('auditEntries')).toMatchObject([
      { adminId, action: 'account.getDocumentUrl', targetIds: { operatorId: operator.id, fileId } },
    ]);
  });

  test('is not audited when its owner views it', async () => {
    const { backend, operator, fileId } = await setUp();
    await backend.callAction(operator.id, 'account.getDocumentUrl', { fileId });
    expect(await backend.listRecords('auditEntries')).toEqual([]);
  });
});

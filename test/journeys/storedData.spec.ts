import { readFile } from 'node:fs/promises';
import { loadSamples, restoreOfflineFiles, restoreRecords } from '../storedData/samples';
import { expect, test } from '../support/fixtures';
import { readPdfText } from '../support/readPdfText';

async function startOffline(app, sample, path) {
  await app.signIn('asha');
  await app.blockBackend();
  await restoreOfflineFiles(app, sample);
  await app.openPath(path);
}

for (const sample of loadSamples()) {
  test.describe(`data stored by release ${sample.version}`, () => {
    let clockShiftMs;

    test.beforeAll(async ({ stack }) => {
      clockShiftMs = sample.savedAt - stack.context.clock.now();
      await stack.standIns.clock.advance(clockShiftMs);
      await restoreRecords(stack, sample);
    });
    test.afterAll(({ stack }) => stack.standIns.clock.advance(-clockShiftMs));

    test('a confirmed booking takes its balance', async ({ app }) => {
      await app.signIn('asha', 'trips');
      await app.press(/Confirmed/);
      await app.press('Pay balance');
      await app.payInWallet();
      await app.expectFact('Paid', 'NPR 138,000');
    });

    test('an invoice renders', async ({ app, stack }) => {
      const [{ id, invoices }] = await stack.listRecords('bookings', { status: 'completed' });
      await app.signIn('asha', `bookings/${id}`);
      const [download] = await Promise.all([
        app.page.waitForEvent('download'),
        app.press(`Invoice ${invoices[0].number}`),
      ]);
      expect(await readPdfText(await readFile(await download.path()))).toContain(
        'Amount paid so far NPR 138,000',
      );
    });

    test("the traveller's records show", async ({ app }) => {
      const textsByPath = {
        rewards: '1,130 points',
        'price-alerts': /NPR 45,000/,
        notices: 'Booking confirmed',
        plan: 'A day in Namche',
        'listings/gokyo-lakes-trek': 'Very blue lakes.',
      };
      await app.signIn('asha');
      for (const [path, text] of Object.entries(textsByPath)) {
        await app.openPath(path);
        await app.expectText(text);
      }
    });

    test("the operator's ledger shows", async ({ app }) => {
      await app.signIn('khumbu', 'operator/earnings');
      await app.expectText('NPR 12,345');
    });

    test('an application waits for the admin', async ({ app }) => {
      await app.signIn('admin', 'admin/operators/applicant');
      await app.expectText('2617/075');
    });

    test('the trip pack opens offline', async ({ app }) => {
      await startOffline(app, sample, 'home');
      await app.press(/^Trip pack:/);
      await app.expectText('Call Khumbu Footsteps');
    });

    test('changes made offline reach the server', async ({ app, stack }) => {
      await startOffline(app, sample, 'home');
      await app.unblockBackend();
      await expect
        .poll(() => stack.listRecords('messages', { body: 'Queued before the upgrade' }))
        .toHaveLength(1);
      await expect.poll(() => stack.listRecords('wishlistItems')).toHaveLength(1);
    });
  });
}

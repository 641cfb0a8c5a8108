import { addCalendarDays, toNepalDate } from '@goreto/core';
import { renderPhoto } from '../../dev/sample/photos/renderPhoto';
import { expect, test } from '../support/fixtures';
import { dropActionDuring, throttleNetwork } from '../support/weakNetwork';
import { chooseFile, fillWizardUpToPhotos } from './operatorSteps';

const UNREACHABLE_MESSAGE = /Goreto can’t be reached/;

test.use({ viewport: { width: 360, height: 640 } });

test('an operator lists, sells and reprices a trek on a weak network', async ({ app, stack }) => {
  const operatorId = await stack.createOperator();
  await app.signIn(operatorId);
  await app.expectText('1 of 4 done');
  // A phone has the screens' code on disk, so it loads before the network is throttled.
  await fillWizardUpToPhotos(app);
  await throttleNetwork(app.page);

  await test.step('a dropped upload is retried without a tap', async () => {
    await app.page.route(`${stack.urls.functions}/catalogue`, (route) => route.abort(), {
      times: 1,
    });
    await chooseFile(app, 'Photos', (await renderPhoto('peaks-upload')).thumbnail);
    await app.expectText('Cover photo');
  });

  await test.step('a dropped save keeps the listing', async () => {
    await app.press('Next: Review');
    await dropActionDuring(app.page, 'catalogue.saveListing', async () => {
      await app.press('Save listing');
      await app.expectText(UNREACHABLE_MESSAGE);
    });
    await app.press('Save listing');
  });

  await test.step('add a date and publish', async () => {
    await app.press('Add dates');
    await app.pickDate('Date', addCalendarDays(toNepalDate(stack.context.clock.now()), 30));
    await app.press('Save dates');
    await app.press('Publish');
    await app.expectText('Live');
  });

  const [departure] = await stack.listRecords('departures', { operatorId });
  const booking = await stack.createBooking({ departure, status: 'deposit_paid' });

  await test.step('change the price and the capacity', async () => {
    await app.press('Change price');
    await app.fillField('Price per person (NPR)', '48k');
    await app.press('Save price');
    await app.press(/2 of 10 booked/);
    await app.fillField('Capacity', '16');
    await app.press('Save capacity');
    await app.expectText('2 of 16 booked');
  });

  await test.step('confirm the booking from Home', async () => {
    await app.press('Back');
    await app.press('Back');
    await app.press(/Answer by/);
    await app.press('Confirm booking');
    await app.expectText('Confirmed by the operator');
  });

  expect(await stack.listRecords('listings', { operatorId })).toMatchObject([
    { pricePaisa: 4_800_000 },
  ]);
  expect(await stack.getRecord('bookings', booking.id)).toMatchObject({ totalPaisa: 9_000_000 });
});

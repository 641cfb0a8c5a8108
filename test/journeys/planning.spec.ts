import { seedStaffRecords } from '../../dev/sample/seedStaffRecords';
import { expect, test } from '../support/fixtures';

test.beforeAll(({ stack }) => stack.resetData('catalogue'));
test.afterEach(({ stack }) => stack.standIns.model.setMode('answer'));

async function askAssistant(app, question) {
  await app.signIn('asha', 'plan/assistant');
  await app.fillField('Ask a question', question);
  await app.press('Send');
}

test('the assistant follows up, and its card opens the listing', async ({ app }) => {
  await askAssistant(app, 'Tell me about the Upper Mustang trek');
  await app.press('Does it include permits?');
  await app.expectText(/^No, that is not included. Upper Mustang Trek/);
  await app.press('And a cheaper one?');
  await app.press(/^Poon Hill Sunrise Trek/);
  await app.expectText('Final price per person');
});

for (const mode of ['fail', 'stall']) {
  test(`when the model is set to ${mode}, the assistant says so and keeps the question`, async ({
    app,
    stack,
  }) => {
    await stack.standIns.model.setMode(mode);
    await askAssistant(app, 'An easy trek?');
    await app.expectText('Assistant unavailable, try again');
    await expect(app.findControl('Ask a question', 'textbox')).toHaveValue('An easy trek?');
  });
}

async function savePlan(app, stack) {
  const userId = await stack.createAccount();
  await app.signIn(userId, 'plan/new');
  await app.press(/^Where to/);
  await app.press('Annapurna');
  await app.press('Trekking', 'checkbox');
  await app.fillField('Budget per person (NPR)', '60k');
  await app.press('Plan my trip');
  await app.press('Save plan');
  await expect.poll(() => stack.listRecords('tripPlans', { userId })).toHaveLength(1);
  return userId;
}

test('an edited plan opens offline', async ({ app, stack }) => {
  await savePlan(app, stack);
  await app.press('Edit day 1');
  await app.fillField('Plan for the day', 'Take the morning bus.');
  await app.press('Save');
  await app.expectNoText('Plan for the day');
  await app.blockBackend();
  await app.openPath('plan');
  await app.press(/^10 days in Annapurna/);
  await app.expectText('Take the morning bus.');
});

test("a plan's day opens the booking form on that date", async ({ app, stack }) => {
  await savePlan(app, stack);
  await app.press('Book: Mardi Himal Trek');
  await app.expectFact('Total', 'NPR 15,500');
});

test('a plan can be deleted', async ({ app, stack }) => {
  const userId = await savePlan(app, stack);
  await app.press('Delete plan');
  await app.expectText('Delete this plan?');
  await app.press('Delete plan');
  await expect.poll(() => stack.listRecords('tripPlans', { userId })).toEqual([]);
});

test('the advisor suggests the rain shadow in July', async ({ app }) => {
  await app.signIn('asha', 'plan/advisor');
  await app.press('Jul', 'radio');
  await app.press('Find my trek');
  await expect(app.findText('Best match').locator('../../..')).toContainText('In the rain shadow');
});

test('the budget adds suggested permits and typed extras offline', async ({ app, stack }) => {
  await seedStaffRecords(stack);
  await app.signIn('asha', 'plan/budget?listingId=upper-mustang-trek');
  await app.expectFact('Estimated total', 'NPR 46,100');
  await app.blockBackend();
  await app.page.reload();
  await app.press('Other', 'radio');
  await app.press('Travellers: add one');
  await app.fillField('Transport (NPR)', 'Rs. 5,000');
  await app.expectFact('Estimated total', 'NPR 103,000');
});

import { dropActionDuring, throttleNetwork } from '../support/weakNetwork';
import { expect, test } from './fixtures';
import { createApplication } from './scenarios';

test.beforeAll(({ stack }) => stack.resetData('empty'));

test('an application is read and rejected on a weak network', async ({ site, stack }) => {
  const { id, docUrls } = await createApplication(stack, { businessName: 'Weak Signal Stays' });
  await site.signIn('verification/');
  await throttleNetwork(site.page);

  await test.step('a dropped document is loaded again', async () => {
    await site.page.route(new RegExp(`/files/${docUrls[0]}`), (route) => route.abort(), {
      times: 1,
    });
    await site.openRow('Weak Signal Stays');
    await site.press('Try again');
    await expect(site.findControl('Identity document', 'img')).toBeVisible();
  });

  await test.step('a dropped rejection keeps its reason', async () => {
    await site.press('Reject');
    await dropActionDuring(site.page, 'staff.rejectSubmission', async () => {
      await site.submitForm({ Reason: 'The photo is blurred.' }, 'Send rejection');
      await site.expectText('Goreto can’t be reached');
    });
    await site.press('Send rejection');
    await site.expectText('Rejected. The operator has been told.');
  });

  expect((await stack.getRecord('operators', id)).rejectReason).toBe('The photo is blurred.');
});

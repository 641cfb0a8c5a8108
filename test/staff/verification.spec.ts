import { expect, test } from './fixtures';
import { createApplication } from './scenarios';

test.beforeEach(({ stack }) => stack.resetData('empty'));

/** Presses Tab until `control` has the focus, then Enter. */
async function activateByKeyboard(control) {
  const { keyboard } = control.page();
  await expect(async () => {
    await keyboard.press('Tab');
    expect(await control.evaluate((element) => element.matches(':focus-visible'))).toBe(true);
  }).toPass({ intervals: [0], timeout: 10_000 });
  await keyboard.press('Enter');
}

test('an application is approved after its documents are read', async ({ site, stack }) => {
  const { id } = await createApplication(stack);
  await site.signIn('verification/');
  await site.openRow('Sunkoshi Village Stays');
  await site.expectFact('Owner', 'Gita Majhi');
  await site.press('Enlarge: Identity document');
  const picture = site.findControl('Identity document', 'img');
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
  const { height } = await picture.boundingBox();
  await site.press('Zoom in');
  expect((await picture.boundingBox()).height).toBeGreaterThan(height);
  await site.page.keyboard.press('Escape');
  await site.press('Approve');
  await site.expectText('Nothing is waiting');
  expect(await stack.getRecord('operators', id)).toMatchObject({ kycStatus: 'verified' });
});

test('an application is rejected by keyboard alone', async ({ site, stack }) => {
  const { id } = await createApplication(stack);
  await site.signIn('audit/');
  await activateByKeyboard(site.findControl(/^Verification/, 'link'));
  await activateByKeyboard(site.findControl('Sunkoshi Village Stays'));
  await activateByKeyboard(site.findControl('Reject'));
  await site.page.keyboard.type('The certificate is unreadable.');
  await activateByKeyboard(site.findControl('Send rejection'));
  await site.expectText('Rejected. The operator has been told.');
  expect(await stack.getRecord('operators', id)).toMatchObject({
    kycStatus: 'rejected',
    rejectReason: 'The certificate is unreadable.',
  });
});

test('Escape closes a dialog and returns the focus to its row', async ({ site, stack }) => {
  await createApplication(stack);
  await site.signIn('verification/');
  await site.openRow('Sunkoshi Village Stays');
  await site.expectText('Submitted details');
  await site.page.keyboard.press('Escape');
  await expect(site.findControl('Sunkoshi Village Stays')).toBeFocused();
});

test('a repeated registration number is flagged', async ({ site, stack }) => {
  const { registrationNo } = await stack.getRecord('operators', 'khumbu');
  const { id } = await createApplication(stack, {
    registrationNo: registrationNo.replace('/', '-'),
  });
  await site.signIn(`verification/?id=${id}`);
  await site.expectText('This registration number is also used by Khumbu Footsteps.');
});

test('details sent during a review must be shown before a decision', async ({ site, stack }) => {
  const { id } = await createApplication(stack, { payoutAccount: 'First account' });
  await site.signIn(`verification/?id=${id}`);
  await site.expectText('First account');
  await stack.submitVerification(id, { payoutAccount: 'Second account' });
  await expect(site.findControl('Approve')).toBeHidden();
  await site.expectFact('Payout account', 'First account');
  await site.press('Show the new details');
  await site.expectFact('Payout account', 'Second account');
  await expect(site.findControl('Approve')).toBeVisible();
});

test('the sidebar counts work that arrives while another page is open', async ({ site, stack }) => {
  await site.signIn('audit/');
  await createApplication(stack);
  await expect(site.findControl('Verification 1 waiting', 'link')).toBeVisible();
});

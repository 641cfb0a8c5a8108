import { expect, test } from './fixtures';

test.beforeEach(({ stack }) => stack.resetData('empty'));

test('a reward is added, edited and deleted', async ({ site }) => {
  await site.signIn('rewards/');
  await site.press('Add reward');
  await site.submitForm(
    { Name: 'Tea on us', 'Cost in points': '0', 'Discount (NPR)': '500' },
    'Save',
  );
  await site.expectText('Enter a whole number above zero.');
  await site.submitForm({ 'Cost in points': '1,000' }, 'Save');
  await site.press('Edit');
  await site.submitForm({ 'Discount (NPR)': '1.5k' }, 'Save');
  await expect(site.findRow('Tea on us')).toContainText('1,000NPR 1,500');
  await site.press('Delete');
  await site.press('Delete reward');
  await site.expectText('No rewards yet');
});

test('a permit fee is added, edited and deleted', async ({ site }) => {
  await site.signIn('permits/');
  await site.press('Add permit fee');
  await site.page.getByLabel('Region').selectOption('Annapurna');
  await site.submitForm(
    {
      Name: 'Entry permit',
      'Nepali (NPR)': '0',
      'SAARC (NPR)': '1000',
      'Other nationals (NPR)': '3k',
    },
    'Save',
  );
  await site.press('Edit');
  await site.submitForm({ 'Nepali (NPR)': '100' }, 'Save');
  await expect(site.findRow('Entry permit')).toContainText('AnnapurnaNPR 100NPR 1,000NPR 3,000');
  await site.press('Delete');
  await site.press('Delete permit fee');
  await site.expectText('No permit fees yet');
});

test('the audit log names the admin, the action and its record', async ({ site, stack }) => {
  await stack.callAction('admin', 'staff.revokeOperator', {
    operatorId: 'khumbu',
    reason: 'Closed.',
  });
  await site.signIn('audit/');
  await expect(site.findRow('Sunita Joshi')).toContainText(
    'Reject a verified operatorKhumbu FootstepsDone',
  );
});

test('a long list loads 25 rows at a time', async ({ site, stack }) => {
  await Promise.all(
    Array.from({ length: 30 }, () =>
      stack.callAction('admin', 'staff.deleteReward', { rewardId: 'tea' }),
    ),
  );
  await site.signIn('audit/');
  await expect(site.findRow('Delete a reward')).toHaveCount(25);
  await site.press('Show more');
  await expect(site.findRow('Delete a reward')).toHaveCount(30);
});

import {
  createApplication,
  createCompletedBooking,
  createDeletionRequest,
  createProblem,
  createReport,
  createStuckPayment,
  createStuckRefund,
} from './scenarios';

/** Gives every page and dialog something to show, and returns their paths by name. */
export async function seedPages(stack) {
  const { registrationNo } = await stack.getRecord('operators', 'khumbu');
  // These run in sequence, because one scenario's sweep would time out another's back-dated booking.
  const application = await createApplication(stack, {
    businessName: 'Dudh Koshi Guides',
    registrationNo,
  });
  const report = await createReport(stack, 'It advertises another business.');
  const userId = await createDeletionRequest(stack, 'Nima Lama');
  const problem = await createProblem(stack);
  const { booking, refundId } = await createStuckRefund(stack);
  const { paymentId } = await createStuckPayment(stack);
  await createCompletedBooking(stack, { operatorId: 'khumbu', daysAgo: 6, discountPaisa: 500_000 });
  await stack.callAction('admin', 'staff.saveReward', {
    rewardId: 'tea',
    title: 'Tea on us',
    costPoints: '500',
    discount: '500',
  });
  await stack.callAction('admin', 'staff.savePermitFee', {
    permitFeeId: 'entry',
    name: 'Conservation area entry',
    region: 'annapurna',
    fees: { nepali: '100', saarc: '1,000', other: '3,000' },
    checkedOn: '2027-01-01',
  });
  await stack.callAction('admin', 'staff.recordPayout', {
    operatorId: 'khumbu',
    amount: '40k',
    transferReference: 'BANK-2041',
  });
  return {
    overview: '',
    verification: 'verification/',
    'verification-dialog': `verification/?id=${application.id}`,
    reviews: 'reviews/?tab=visible',
    'report-dialog': `reviews/?id=${report.id}`,
    deletions: 'deletions/',
    'deletion-dialog': `deletions/?id=${userId}`,
    attention: 'attention/?tab=refunds',
    'problem-dialog': `attention/?id=${problem.id}`,
    'refund-dialog': `attention/?tab=refunds&id=${refundId}`,
    'payment-dialog': `attention/?tab=payments&id=${paymentId}`,
    bookings: 'bookings/',
    'booking-dialog': `bookings/?id=${booking.id}`,
    operators: 'operators/',
    operator: 'operators/?id=khumbu',
    rewards: 'rewards/',
    permits: 'permits/',
    audit: 'audit/',
  };
}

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
  const [application, report, userId, problem, { booking, refundId }, { paymentId }] =
    await Promise.all([
      createApplication(stack, { businessName: 'Dudh Koshi Guides', registrationNo }),
      createReport(stack, 'It advertises another business.'),
      createDeletionRequest(stack, 'Nima Lama'),
      createProblem(stack, 'The guide never came, and we paid for a jeep back to town ourselves.'),
      createStuckRefund(stack),
      createStuckPayment(stack),
      createCompletedBooking(stack, { operatorId: 'khumbu', daysAgo: 6, discountPaisa: 500_000 }),
      stack.callAction('admin', 'staff.saveReward', {
        rewardId: 'tea',
        title: 'Tea on us',
        costPoints: '500',
        discount: '500',
      }),
      stack.callAction('admin', 'staff.savePermitFee', {
        permitFeeId: 'entry',
        name: 'Conservation area entry',
        region: 'annapurna',
        fees: { nepali: '100', saarc: '1,000', other: '3,000' },
        checkedOn: '2027-01-01',
      }),
    ]);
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

const TRIP = '{{title}} on {{startDate, date}}';
const REFUND = '{{refundPaisa, money}} will go back to your wallet.';

export const notices = {
  traveller: {
    deposit_covered: {
      title: 'Payment received',
      body: `We received {{depositPaisa, money}} for ${TRIP}. Invoice {{invoiceNumber}} is ready in the app.`,
    },
    balance_covered: {
      title: 'Fully paid',
      body: `We received {{balancePaisa, money}} for ${TRIP}. Invoice {{invoiceNumber}} is ready in the app.`,
    },
    payment_refused: {
      title: 'Payment didn’t go through',
      body: `You weren’t charged for ${TRIP}. You can try again.`,
    },
    hold_expired: {
      title: 'Your hold has expired',
      body: `${TRIP} wasn’t paid within 30 minutes, so the places were released.`,
    },
    operator_confirmed: { title: 'Booking confirmed', body: `The operator has confirmed ${TRIP}.` },
    operator_declined: {
      title: 'Booking declined',
      body: `The operator can’t take ${TRIP}. ${REFUND}`,
    },
    answer_timed_out: {
      title: 'No answer from the operator',
      body: `${TRIP} is cancelled. ${REFUND}`,
    },
    balance_overdue: {
      title: 'Booking cancelled',
      body: `The balance for ${TRIP} wasn’t paid in time. The deposit is kept.`,
    },
    traveller_cancelled: {
      title: 'You cancelled a booking',
      body: `${TRIP} is cancelled. Refund: {{refundPaisa, money}}.`,
    },
    operator_cancelled: {
      title: 'The operator cancelled',
      body: `${TRIP} is cancelled. ${REFUND}`,
    },
    admin_cancelled: {
      title: 'Goreto cancelled your booking',
      body: `${TRIP} is cancelled. ${REFUND}`,
    },
    trip_completed: { title: 'Share your experience', body: 'You can now review {{title}}.' },
    problem_upheld: { title: 'We upheld your report', body: `For ${TRIP}, ${REFUND}` },
    problem_dismissed: {
      title: 'We reviewed your report',
      body: `No refund is due for ${TRIP}. Open the booking to see why.`,
    },
    balance_reminder: {
      title: 'Your balance is due soon',
      body: `Pay {{unpaidPaisa, money}} by {{payBy, deadline}} to keep ${TRIP}.`,
    },
    payment_not_owed: {
      title: 'We’re returning a payment',
      body: `A payment for ${TRIP} couldn’t be used. ${REFUND}`,
    },
    refund_sent: { title: 'Refund sent', body: `We sent you {{refundPaisa, money}} for ${TRIP}.` },
  },
  operator: {
    deposit_covered: {
      title: 'New booking to answer',
      body: `A party of {{travellers}} has paid for ${TRIP}. Answer by {{answerBy, deadline}}.`,
    },
    balance_covered: {
      title: 'Balance paid',
      body: `Booking {{reference}} for ${TRIP} is fully paid.`,
    },
    payment_refused: {
      title: 'A guest’s payment failed',
      body: `Booking {{reference}} for ${TRIP} is still waiting for payment.`,
    },
    hold_expired: { title: 'Places released', body: `An unpaid hold on ${TRIP} has expired.` },
    operator_confirmed: {
      title: 'You confirmed a booking',
      body: `Booking {{reference}} for ${TRIP} is confirmed.`,
    },
    operator_declined: {
      title: 'You declined a booking',
      body: `Booking {{reference}} for ${TRIP} is being refunded.`,
    },
    answer_timed_out: {
      title: 'A booking went unanswered',
      body: `Booking {{reference}} for ${TRIP} was cancelled and refunded.`,
    },
    balance_overdue: {
      title: 'Balance not paid',
      body: `Booking {{reference}} for ${TRIP} is cancelled. You keep {{paidPaisa, money}}.`,
    },
    traveller_cancelled: {
      title: 'A guest cancelled',
      body: `Booking {{reference}} for ${TRIP} is cancelled. You keep {{paidPaisa, money}}.`,
    },
    operator_cancelled: {
      title: 'You cancelled a booking',
      body: `Booking {{reference}} for ${TRIP} is being refunded.`,
    },
    admin_cancelled: {
      title: 'Goreto cancelled a booking',
      body: `Booking {{reference}} for ${TRIP} is being refunded.`,
    },
    trip_completed: {
      title: 'Booking completed',
      body: 'Earnings from booking {{reference}} are released 3 days after the trip ends.',
    },
    problem_reported: {
      title: 'A guest reported a problem',
      body: 'Earnings from booking {{reference}} are held while Goreto looks into it.',
    },
    problem_upheld: {
      title: 'A report was upheld',
      body: '{{refundPaisa, money}} of booking {{reference}} is being refunded.',
    },
    problem_dismissed: {
      title: 'A report was dismissed',
      body: 'No refund is due on booking {{reference}}.',
    },
  },
  account: {
    verification_approved: {
      title: 'Your business is verified',
      body: 'Your details are approved, and you can publish listings.',
    },
    verification_rejected: {
      title: 'Your details weren’t approved',
      body: 'Open Verification to see why, and to send them again.',
    },
    listing_unpublished: {
      title: 'A listing was unpublished',
      body: 'Goreto took {{title}} off sale. Open it to see why.',
    },
    payout_recorded: {
      title: 'Payout sent',
      body: 'Goreto sent {{amountPaisa, money}} to your payout account.',
    },
    price_dropped: {
      title: 'Price alert',
      body: '{{title}} is now {{pricePaisa, money}} per person.',
    },
    seats_free: {
      title: 'Places have come free',
      body: `There is now room for your party on ${TRIP}. The first to book gets it.`,
    },
    points_earned: { title: 'You earned points', body: '{{points, number}} points for {{title}}.' },
    referral_earned: {
      title: 'Your friend travelled',
      body: 'You earned {{points, number}} points for the referral.',
    },
    review_received: {
      title: 'New review',
      body: 'A traveller rated {{title}} {{rating}} out of 5.',
    },
    deletion_warning: {
      title: 'Your account will be erased soon',
      body: 'You have a live booking or money owed. On {{eraseAt, datetime}} live bookings will be cancelled, unless you withdraw your request.',
    },
  },
};

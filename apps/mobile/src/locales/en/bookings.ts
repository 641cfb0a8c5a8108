export const bookingForm = {
  title: 'Booking',
  date: 'Departure',
  date_stay: 'Check-in',
  chooseDate: 'Choose a date',
  party: 'Travellers',
  party_stay: 'Guests',
  partyHint: 'Up to {{limit}}',
  phone: 'Contact phone',
  phoneHint: 'The operator uses it for this booking.',
  continue: 'Continue to payment',
  pay: 'Pay {{amountPaisa, money}} now',
  payNote: 'Total {{totalPaisa, money}}. The deposit isn’t refunded if you cancel.',
  payNote_paidInFull: 'This is the whole price. It isn’t refunded if you cancel.',
  openHeld: 'Open that booking',
  terms: {
    title: 'Before you pay',
    wallet: 'You need a Nepali wallet to pay. Your places are held for {{minutes}} minutes.',
    answer:
      'If the operator declines, or doesn’t confirm within {{hours}} hours or by the start, you get everything back.',
    cancel: 'If you cancel, the deposit is kept. The balance is refunded until its due date.',
    cancelPaidInFull: 'If you cancel, nothing is refunded, because the whole price is the deposit.',
    balance:
      'If the balance isn’t paid by its due date, the booking is cancelled and the deposit is kept.',
  },
};

export const price = {
  title: 'Price',
  payments: 'Payments',
  unitLine: '{{pricePaisa, money}} × {{travellers}}',
  reward: 'Reward',
  total: 'Total',
  depositNow: 'Deposit now ({{percent}}%)',
  balance: 'Balance',
  balanceDue: 'Balance due',
  shortNotice: 'It starts in under 7 days, so the whole price is paid now.',
  paid: 'Paid',
  refund: 'Refund',
  stillToPay: 'Still to pay',
};

export const guests = {
  title: 'Who is travelling',
  hint: 'Operators need each person’s name and nationality for permits and check-in. Write them as on their ID.',
  person: 'Person {{number}}',
  nationality: 'Nationality',
  missing_one: '1 name has not been given yet.',
  missing_other: '{{count}} names have not been given yet.',
  add: 'Add names',
  edit: 'Edit names',
};

export const bookings = {
  mine: 'My bookings',
  incoming: 'Incoming bookings',
  tabs: { waiting: 'To answer', upcoming: 'Upcoming', past: 'Past', cancelled: 'Cancelled' },
  emptyTitle: {
    waiting: 'Nothing to answer',
    upcoming: 'No upcoming bookings',
    past: 'No past bookings',
    cancelled: 'No cancelled bookings',
  },
  emptyMessage: {
    travellerId: 'Book a trek, stay or tour, and track it here.',
    operatorId: 'Bookings for your listings appear here as they arrive.',
  },
  detailTitle: 'Booking',
  reference: 'Booking {{reference}}',
  onTheTrail: 'On the trail',
  paidInFull: 'Paid in full',
  answerBy: 'Answer by {{deadlineAt, deadline}}',
  payDepositBy: 'Pay the deposit by {{deadlineAt, deadline}}',
  payBalanceBy: 'Pay the balance by {{deadlineAt, deadline}}',
  next: {
    traveller: {
      pending_payment: 'Your places are held until {{holdExpiresAt, deadline}}. Pay to keep them.',
      deposit_paid:
        'Payment received. The operator confirms by {{answerBy, deadline}}, or you get everything back.',
      confirmed:
        'The operator has confirmed. Pay the balance by {{payBy, deadline}} to keep your booking and deposit.',
      fully_paid: 'You’re all set for {{startDate, weekdate}}. Nothing more is owed.',
      completed: 'Thank you for travelling with Goreto.',
    },
    operator: {
      pending_payment:
        'The places are held until {{holdExpiresAt, deadline}} while the traveller pays.',
      deposit_paid:
        'Confirm or decline by {{answerBy, deadline}}. After that the traveller is refunded.',
      confirmed: 'The traveller has until {{payBy, deadline}} to pay the balance.',
      fully_paid: 'Everything is paid. Expect them on {{startDate, weekdate}}.',
      completed: 'This booking is complete.',
    },
  },
  seatsReleased: 'The places have been released.',
  trip: 'Trip',
  dates: 'Dates',
  history: 'History',
  nepalTime: 'All times are Nepal time.',
  refundOf: 'refund of {{refundPaisa, money}}',
  toPay: 'To pay by wallet',
  pay: { deposit: 'Pay deposit', balance: 'Pay balance' },
  paymentRefused: 'The payment didn’t go through, and you weren’t charged. You can try again.',
  holdLeft: '{{time}} left to pay',
  partPaid:
    'This amount is above your wallet’s limit, so it is paid in parts. Pay the next part to continue.',
  checkingTitle: 'Checking your payment',
  checkingMessage:
    'Your wallet hasn’t confirmed {{amountPaisa, money}} yet. Don’t pay again; we keep checking and will tell you.',
  checkingWithStaff:
    'Your wallet hasn’t confirmed {{amountPaisa, money}} after a day. Goreto staff are following it up.',
  uncheckedTitle: 'If you paid, don’t pay again',
  uncheckedMessage:
    'We check with your wallet even while you’re offline. The result appears here when you have signal.',
  checkAgain: 'Check now',
  stillChecking: 'Your wallet hasn’t decided yet.',
  refunds: 'Refunds',
  notOwed: 'A payment that was late, repeated or the wrong amount',
  downloadInvoice: 'Invoice {{number}}',
  cancel: 'Cancel booking',
  cancelTitle: 'Cancel this booking?',
  cancelUnpaid: 'You have paid nothing. Your places will be released.',
  cancelPreview:
    'You get back {{refundPaisa, money}}.\nThe operator keeps {{keptPaisa, money}}.\nThis can’t be undone.',
  cancelConfirm: 'Yes, cancel it',
  cancelled: 'Your booking is cancelled.',
  cancelAndRefund: 'Cancel and refund',
  keep: 'Keep my booking',
  confirm: 'Confirm booking',
  decline: 'Decline',
  declineTitle: 'Decline this booking?',
  declineAndRefund: 'Decline and refund',
  fullRefundWarning: '{{name}} gets {{refundPaisa, money}} back and sees your reason.',
};

export const help = {
  titles: { questions: 'Help', terms: 'Booking terms', privacy: 'Privacy' },
  contact: 'Contact and complaints',
  operatedBy: 'Goreto is run by',
  companyFacts: '{{address}}. Registration {{registrationNo}}, PAN {{pan}}.',
  email: 'Email',
  questions: {
    charged: {
      title: 'My wallet was charged, but the booking is unpaid',
      body: 'Don’t pay again. We keep asking your wallet, even when the app is closed. Money that can’t be used for the booking is refunded.',
    },
    refund: {
      title: 'Where is my refund?',
      body: 'Open the booking to see its state. Refunds go back to the wallet that paid. If the wallet can’t do that, Goreto staff send it by hand.',
    },
    offline: {
      title: 'What works with no signal?',
      body: 'Your trip packs, saved plans, wishlist, the budget calculator and pages that you opened recently. Messages wait on your phone and go when the signal returns.',
    },
    verified: {
      title: 'What does “verified” mean?',
      body: 'Goreto staff have checked the operator’s identity document and business registration.',
    },
  },
  terms: {
    price: {
      title: 'The price',
      body: 'The price shown is final, per person, in Nepalese rupees. Nothing is added. All dates and deadlines are in Nepal time.',
    },
    paying: {
      title: 'Paying',
      body: 'You pay by Nepali wallet. Places are held for 30 minutes. The deposit is 20%, and the balance is due by the end of the seventh day before the start. If the start is under 7 days away, the whole price is the deposit.',
    },
    confirming: {
      title: 'Confirmation',
      body: 'The operator has 72 hours, or until the start if that is sooner, to confirm. You then have at least 24 hours to pay any balance. If the operator declines, doesn’t answer or cancels, you get everything back.',
    },
    cancelling: {
      title: 'If you cancel or don’t pay',
      body: 'The deposit is kept. A paid balance is refunded if you cancel by its deadline, and not afterwards. An unpaid balance cancels the booking at its deadline. You see the exact refund before you cancel.',
    },
    problems: {
      title: 'Problems',
      body: 'Report a problem from the booking, up to 3 days after its last day. Goreto holds the operator’s money until it has decided, and can refund up to what you paid.',
    },
    rewards: {
      title: 'Points and vouchers',
      body: 'One voucher applies to a booking, and covers at most 80% of it. It comes back if the booking ends with no money kept. You can redeem up to 12 rewards a year.',
    },
  },
  privacy: {
    stored: {
      title: 'What we store',
      body: 'Your name, phone numbers, email address if you use Google, bookings, payments, messages, reviews, points and saved items. For operators, also business details, documents and a payout account. Everything travels encrypted. We never see your wallet’s PIN.',
    },
    shared: {
      title: 'Who sees it',
      body: 'An operator sees the name, phone and guest list on your bookings with them. Reviews show your first name. Goreto staff see accounts and bookings, and see a chat only when it is reported. Photos are stored without their location.',
    },
    model: {
      title: 'The AI tools',
      body: 'The language model gets your question and the matching listings. We remove your own name, phone numbers and email addresses first. Your conversation is kept only on your phone.',
    },
    deleting: {
      title: 'Deleting your data',
      body: 'Ask in Profile, and we erase your data within 30 days. Amounts, invoice numbers and star ratings stay, without your name. If you earned someone a referral, we keep a one-way code made from your sign-in, only so that it can’t be earned twice.',
    },
  },
};

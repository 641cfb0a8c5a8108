export const account = {
  headline: 'Treks, stays and tours',
  headlineAccent: 'at the final price',
  reassurance: 'Every operator is identity- and business-checked.',
  mobileNumber: 'Mobile number',
  sendCode: 'Text me a code',
  or: 'or',
  google: 'Sign in with Google',
  codeTitle: 'Check your texts',
  codeSent: 'We sent a code to {{phone}}. It lasts 5 minutes.',
  code: '6-digit code',
  verify: 'Sign in',
  resend: 'Send again',
  codeResent: 'A new code is on its way.',
  changeNumber: 'Change number',
  welcome: 'Welcome to Goreto',
  name: 'Full name',
  nameHint: 'Operators see this on your bookings.',
  referralCode: 'Referral code (optional)',
  start: 'Start exploring',
  otherAccount: 'Use another account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Everything that Goreto has saved on this phone will be removed. Your bookings stay in your account.',
};

export const profile = {
  phoneHint: 'Filled in on your bookings. It doesn’t change how you sign in.',
  saved: 'Your details are saved.',
  language: 'Language',
  notifications: 'Push notifications',
  notificationsHint: 'Notices and messages always appear inside the app.',
  topics: { bookings: 'Bookings and payments', messages: 'Messages', priceAlerts: 'Price alerts' },
};

export const deletion = {
  title: 'Delete my data',
  request: 'Request data deletion',
  requested: 'Deletion requested',
  timing:
    'Your account is erased within {{days}} days. You can withdraw the request until that happens.',
  scheduled: 'Your account will be erased by {{eraseAt, datetime}}.',
  confirmTitle: 'Delete your account?',
  confirm: 'Yes, delete my data',
  withdraw: 'Withdraw request',
  goes: {
    title: 'What goes',
    body: 'Your sign-in, name, phone numbers, chats, review text, plans, wishlist, alerts, points, vouchers, documents and invoice PDFs. An operator’s listings go off sale and lose their photos.',
  },
  stays: {
    title: 'What stays',
    body: 'Booking amounts, invoice numbers and star ratings, with your name removed.',
  },
  bookings: {
    title: 'Live bookings',
    body: 'Any that are still live on the day are cancelled on the normal terms: a traveller’s deposit is kept, and an operator’s guests are refunded in full. We warn you a week before. Operators should ask for their payout first.',
  },
};

export const chat = {
  messageOperator: 'Message operator',
  messageTraveller: 'Message traveller',
  emptyTitle: 'No messages yet',
  emptyMessage: {
    travellerId: 'Choose Message operator on a listing or booking to ask anything.',
    operatorId: 'Questions from travellers appear here.',
  },
  unread: '{{unreadCount}} new',
  viewBooking: 'View the booking',
  viewListing: 'View the listing',
  firstMessage: 'Say namaste. Pay only through Goreto, so that your money stays protected.',
  field: 'Message',
  send: 'Send',
  status: { sending: 'sending', sent: 'sent', read: 'read', refused: 'can’t be delivered' },
  discard: 'Delete message',
  options: 'Chat options',
  block: 'Block this person',
  unblock: 'Unblock this person',
  youBlocked: 'You blocked this person. Unblock them in Chat options to write again.',
  closed: 'You can’t send messages in this chat.',
  report: 'Report this chat',
  reportMessage: 'Goreto staff will see your reason and the last 20 messages.',
  quickReplies: {
    traveller: {
      availability: 'Is this date available?',
      packing: 'What should I bring?',
      thanks: 'Thank you!',
    },
    operator: {
      greeting: 'Namaste! How can we help?',
      available: 'Yes, it is available.',
      later: 'I will check and reply soon.',
    },
  },
};

export const reviews = {
  title: 'Reviews',
  count_one: '1 review',
  count_other: '{{count}} reviews',
  stars_one: '1 star',
  stars_other: '{{count}} stars',
  emptyTitle: 'No reviews here',
  verifiedOnly: 'Only travellers with a completed booking can write a review.',
  showAll: 'Show all {{ratingCount}} reviews',
  travelled: 'Travelled in {{monthName}} {{year}}',
  formerTraveller: 'A traveller',
  yours: 'Your review',
  write: 'Write review',
  edit: 'Edit review',
  howWasIt: 'How was it?',
  textHint: 'It is shown with your first name and month of travel.',
  post: 'Post review',
  hiddenByStaff: 'Hidden by Goreto',
  operatorReply: 'Reply from the operator',
  reply: 'Reply',
  editReply: 'Edit reply',
  yourReply: 'Your reply',
  replyMessage: 'Everyone can read your reply under the review.',
  postReply: 'Post reply',
  report: 'Report this review',
  reportMessage: 'Tell Goreto staff what is wrong with it.',
};

export const rewards = {
  points_one: '1 point',
  points_other: '{{count, number}} points',
  howToEarn: 'Earn 1 point for every NPR 100, when a booking completes.',
  available: 'Rewards to redeem',
  noneAvailable: 'No rewards are on offer right now. Your points don’t expire.',
  missingPoints: '{{missingPoints, number}} to go',
  amountOff: '{{discountPaisa, money}} off',
  redeem: 'Redeem',
  confirm:
    'Spend {{costPoints, number}} points for {{discountPaisa, money}} off your next booking?',
  voucher: 'Voucher for {{discountPaisa, money}}',
  voucherHint: 'It applies to your next booking.',
  useVoucher: 'Use my {{discountPaisa, money}} voucher',
  wasted:
    'A voucher covers at most 80% of a booking, so {{wastedPaisa, money}} of it would be lost. Switch it off to keep it for a bigger one.',
  referTitle: 'Refer a friend',
  referMessage:
    'You get {{points}} points when a friend signs up with your code and completes their first booking.',
  qrLabel: 'QR code of your referral code',
  copy: 'Copy',
  copied: 'Code copied.',
  shareQr: 'Share QR',
  invitation:
    'Book treks and stays in Nepal at the final price with the Goreto app. Use my code {{code}} when you sign up.',
  ledger: 'Points history',
  emptyTitle: 'No points yet',
  reason: { booking: 'Completed booking', referral: 'Referral', redeem: 'Reward redeemed' },
};

export const problems = {
  report: 'Report a problem',
  field: 'What went wrong?',
  message:
    'You can send one report, until {{deadline, deadline}}. The operator sees it, and isn’t paid until Goreto has decided. In an emergency, call 100.',
  state: {
    open: 'Goreto is looking into this report',
    upheld: 'The report was upheld',
    dismissed: 'The report was dismissed',
  },
};

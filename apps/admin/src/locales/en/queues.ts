export const queues = {
  operators: {
    title: 'Businesses to verify',
    empty: 'Applications and changed details appear here as operators send them.',
  },
  reports: { title: 'Reports', empty: 'Reviews and chats that people report appear here.' },
  deletionRequests: {
    title: 'Deletion requests',
    empty: 'Requests to delete an account appear here with their deadlines.',
  },
  problems: {
    title: 'Reported problems',
    empty: 'Problems that travellers report about a trip appear here.',
  },
  refunds: {
    title: 'Refunds to send',
    empty: 'A refund appears here when the wallet can’t send it.',
  },
  payments: {
    title: 'Stuck payments',
    empty: 'A payment appears here when the wallet hasn’t decided it for a day.',
  },
};

export const verification = {
  title: 'Verification',
  subtitle: 'Check each business against its documents. The longest wait comes first.',
  application: 'New application',
  change: 'Changed details',
  dialogTitle: 'Verify a business',
  submittedDetails: 'Submitted details',
  submittedAt: 'Submitted {{submittedAt, datetime}}',
  changedFrom: 'Changed from {{value}}',
  documents: 'Documents',
  noDocuments: 'No documents are on file.',
  enlarge: 'Enlarge: {{label}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  rotate: 'Rotate',
  repeatedNumber: 'This registration number is also used by {{names}}.',
  repeatCheckFailed: 'We couldn’t check whether another business uses this registration number.',
  showLatest: 'Show the new details',
  approve: 'Approve',
  approved: 'Approved. The operator has been told.',
};

export const reviews = {
  title: 'Reviews and reports',
  subtitle: 'Read what people have reported, and hide reviews that break the rules.',
  tabs: { reports: 'Reports', visible: 'Published reviews', hidden: 'Hidden reviews' },
  kinds: { review: 'Review', thread: 'Chat' },
  emptyTitle: 'No reviews here',
  empty: {
    visible: 'Reviews appear here as travellers write them.',
    hidden: 'A review that you hide is kept here, and can be shown again.',
  },
  reportTitle: 'Report',
  reportReason: 'Why it was reported',
  excerpts: 'What was written',
  keepReview: 'Keep review',
  closeReport: 'Close report',
  reportClosed: 'The report is closed.',
  rating: 'Rating',
  stars: '{{rating}} out of 5 stars',
  written: 'Written',
  noText: 'Stars only, with no text.',
  reply: 'The operator’s reply',
  hiddenReason: 'Why it was hidden',
  unhide: 'Show again',
  unhidden: 'The review is visible again.',
};

export const deletions = {
  title: 'Deletion requests',
  subtitle: 'Each account is erased automatically on its deadline. You can erase it sooner.',
  dialogTitle: 'Deletion request',
  user: 'User',
  role: 'Role',
  requested: 'Requested',
  eraseAt: 'Erased automatically',
  deadline: 'Deadline',
  daysLeft: '{{count}} days left',
  daysLeft_one: '1 day left',
  daysLeft_zero: 'Today',
  overdue: 'Overdue',
  erasing: 'Being erased',
  unpaidEarnings:
    '{{unpaidPaisa, money}} has not been paid out. Erasure deletes the payout account, so settle it first.',
  openStatement: 'Open the statement',
  erased: 'Erased',
};

export const attention = {
  title: 'Needs attention',
  subtitle: 'Trips that went wrong, and money that the wallet couldn’t settle by itself.',
  problemTitle: 'Reported problem',
  description: 'What the traveller says',
  problemHelp: 'The operator’s earnings from this booking are held until you decide.',
  refundTitle: 'Refund to send',
  owedSince: 'Owed since',
  attemptCount: 'Attempts',
  refundHelp:
    'The wallet didn’t confirm this refund. Before you send money by hand, check in the wallet’s records that none has gone out.',
  retryRefund: 'Retry through the wallet',
  retryResults: {
    done: 'The wallet has sent the refund.',
    pending: 'The wallet didn’t answer. The refund will be retried automatically.',
    needs_person: 'The wallet refused again. Send the refund by hand.',
  },
  paymentTitle: 'Stuck payment',
  paymentHelp:
    'The wallet hasn’t said whether it took this money. If a new lookup doesn’t settle it, give the wallet’s support its reference.',
  lookUp: 'Look up again',
  lookupResults: {
    initiated: 'The wallet still hasn’t decided this payment.',
    completed: 'The wallet took the money, and the payment is recorded.',
    failed: 'The payment failed, so no money was taken.',
  },
};

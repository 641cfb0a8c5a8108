const rejectSubmission = {
  label: 'Reject',
  title: 'Reject this application?',
  message: 'The applicant sees your reason, and can correct the details and apply again.',
  submit: 'Send rejection',
  done: 'Rejected. The operator has been told.',
};

const addReward = {
  label: 'Add reward',
  title: 'Add a reward',
  message: 'Travellers see it at once. Vouchers that they already hold don’t change.',
  submit: 'Save',
  done: 'The reward is saved.',
};

const addPermitFee = {
  label: 'Add permit fee',
  title: 'Add a permit fee',
  message: 'Enter the fee for one person, or 0 where there is none.',
  submit: 'Save',
  done: 'The permit fee is saved.',
};

/** Each form's opening button, title, explanation, submit button and confirmation. */
export const forms = {
  rejectSubmission,
  rejectChange: {
    ...rejectSubmission,
    title: 'Reject these changes?',
    message: 'The operator sees your reason, and stays verified with the old details.',
  },
  revokeOperator: {
    label: 'Reject operator',
    title: 'Reject {{businessName}}?',
    message:
      'Sales stop and every listing is unpublished. {{count}} live bookings are cancelled and {{refundPaisa, money}} is refunded. This can’t be undone.',
    message_one:
      'Sales stop and every listing is unpublished. 1 live booking is cancelled and {{refundPaisa, money}} is refunded. This can’t be undone.',
    message_zero: 'Sales stop and every listing is unpublished. There are no live bookings.',
    submit: 'Reject and stop sales',
    done: 'The operator is rejected, and its sales have stopped.',
  },
  hideReview: {
    label: 'Hide review',
    title: 'Hide this review?',
    message: 'It leaves the listing and its rating, and every report about it is closed.',
    submit: 'Hide',
    done: 'The review is hidden.',
  },
  completeDeletion: {
    label: 'Erase now',
    title: 'Erase this account?',
    message:
      'The name, phones, messages, review text, plans and documents are removed for good. Amounts, invoice numbers and stars stay.',
    submit: 'Erase account',
    done: 'The account is erased.',
  },
  upholdProblem: {
    label: 'Uphold with a refund',
    title: 'Uphold this problem',
    message: 'The amount goes back to the traveller, and comes out of the operator’s earnings.',
    submit: 'Uphold and refund',
    done: 'The problem is upheld, and the refund is on its way.',
  },
  dismissProblem: {
    label: 'Dismiss',
    title: 'Dismiss this problem?',
    message: 'Nothing is refunded. The traveller and the operator are told.',
    submit: 'Dismiss problem',
    done: 'The problem is dismissed.',
  },
  cancelBooking: {
    label: 'Cancel booking',
    title: 'Cancel booking {{reference}}?',
    message:
      'The seats are released and the traveller is refunded {{paidPaisa, money}}. Both sides see your reason.',
    submit: 'Cancel and refund',
    done: 'The booking is cancelled.',
  },
  dismissPayment: {
    label: 'Dismiss',
    title: 'Take this payment off the list?',
    message: 'Goreto keeps asking the wallet. Money that arrives later is credited or refunded.',
    submit: 'Dismiss payment',
    done: 'The payment is off the list.',
  },
  recordManualRefund: {
    label: 'Record a manual refund',
    title: 'Record a manual refund',
    message:
      'Send {{amountPaisa, money}} to the traveller first. Recording it moves no money, and tells them that it was sent.',
    submit: 'Record refund',
    done: 'The refund is recorded.',
  },
  recordPayout: {
    label: 'Record a payout',
    title: 'Record a payout',
    message:
      'Send up to {{owedPaisa, money}} to “{{account}}” first. Recording it moves no money, and can’t be undone.',
    submit: 'Record payout',
    done: 'The payout is recorded.',
  },
  unpublishListing: {
    label: 'Unpublish',
    title: 'Unpublish {{title}}?',
    message:
      'It goes off sale. The operator sees your reason, and must edit it to publish it again. Existing bookings go ahead.',
    submit: 'Unpublish listing',
    done: 'The listing is unpublished.',
  },
  addReward,
  editReward: { ...addReward, label: 'Edit', title: 'Edit this reward' },
  deleteReward: {
    label: 'Delete',
    title: 'Delete {{title}}?',
    message: 'Travellers can no longer redeem it. Vouchers that they already hold stay valid.',
    submit: 'Delete reward',
    done: 'The reward is deleted.',
  },
  addPermitFee,
  editPermitFee: { ...addPermitFee, label: 'Edit', title: 'Edit this permit fee' },
  deletePermitFee: {
    label: 'Delete',
    title: 'Delete {{name}}?',
    message: 'New budgets for its region will leave this fee out.',
    submit: 'Delete permit fee',
    done: 'The permit fee is deleted.',
  },
};

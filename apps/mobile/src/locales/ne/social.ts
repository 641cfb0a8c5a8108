export const chat = {
  messageOperator: 'सञ्चालकलाई सन्देश',
  messageTraveller: 'यात्रीलाई सन्देश',
  emptyTitle: 'अहिलेसम्म सन्देश छैन',
  emptyMessage: {
    travellerId: 'केही सोध्नुपरे लिस्टिङ वा बुकिङमा “सञ्चालकलाई सन्देश” थिच्नुहोस्।',
    operatorId: 'यात्रीका प्रश्न यहाँ देखिन्छन्।',
  },
  unread: '{{unreadCount}} नयाँ',
  viewBooking: 'बुकिङ हेर्नुहोस्',
  viewListing: 'लिस्टिङ हेर्नुहोस्',
  firstMessage: 'नमस्ते भन्नुहोस्। आफ्नो पैसा सुरक्षित राख्न गोरेटोबाट मात्र भुक्तानी गर्नुहोस्।',
  field: 'सन्देश',
  send: 'पठाउनुहोस्',
  status: { sending: 'पठाइँदै', sent: 'पठाइयो', read: 'पढियो', refused: 'पठाउन सकिएन' },
  discard: 'सन्देश मेटाउनुहोस्',
  options: 'च्याटका विकल्प',
  block: 'ब्लक गर्नुहोस्',
  unblock: 'अनब्लक गर्नुहोस्',
  youBlocked: 'तपाईंले उहाँलाई ब्लक गर्नुभएको छ। फेरि लेख्न “च्याटका विकल्प” बाट अनब्लक गर्नुहोस्।',
  closed: 'यो च्याटमा सन्देश पठाउन मिल्दैन।',
  report: 'यो च्याटको उजुरी गर्नुहोस्',
  reportMessage: 'गोरेटो टिमले तपाईंले दिएको कारण र पछिल्ला 20 सन्देश देख्नेछ।',
  quickReplies: {
    traveller: {
      availability: 'यो मिति खाली छ?',
      packing: 'मैले के-के ल्याउनुपर्छ?',
      thanks: 'धन्यवाद!',
    },
    operator: {
      greeting: 'नमस्ते! हामी के सहयोग गर्न सक्छौँ?',
      available: 'हजुर, खाली छ।',
      later: 'बुझेर छिट्टै जवाफ दिन्छु।',
    },
  },
};

export const reviews = {
  title: 'रिभ्यु',
  count_one: '1 रिभ्यु',
  count_other: '{{count}} रिभ्यु',
  stars_one: '1 स्टार',
  stars_other: '{{count}} स्टार',
  emptyTitle: 'यहाँ रिभ्यु छैन',
  verifiedOnly: 'बुकिङ सम्पन्न भएका यात्रीले मात्र रिभ्यु लेख्न मिल्छ।',
  showAll: 'सबै {{ratingCount}} रिभ्यु हेर्नुहोस्',
  travelled: '{{monthName}} {{year}} मा यात्रा गरेको',
  formerTraveller: 'एक यात्री',
  yours: 'तपाईंको रिभ्यु',
  write: 'रिभ्यु लेख्नुहोस्',
  edit: 'रिभ्यु सच्याउनुहोस्',
  howWasIt: 'कस्तो रह्यो?',
  textHint: 'यो तपाईंको पहिलो नाम र यात्रा गरेको महिनासहित देखिन्छ।',
  post: 'रिभ्यु पोस्ट गर्नुहोस्',
  hiddenByStaff: 'गोरेटोले लुकाएको',
  operatorReply: 'सञ्चालकको जवाफ',
  reply: 'जवाफ दिनुहोस्',
  editReply: 'जवाफ सच्याउनुहोस्',
  yourReply: 'तपाईंको जवाफ',
  replyMessage: 'तपाईंको जवाफ रिभ्युमुनि सबैले पढ्न सक्छन्।',
  postReply: 'जवाफ पोस्ट गर्नुहोस्',
  report: 'यो रिभ्युको उजुरी गर्नुहोस्',
  reportMessage: 'यसमा के गलत छ, गोरेटो टिमलाई भन्नुहोस्।',
};

export const rewards = {
  points_one: '1 अङ्क',
  points_other: '{{count, number}} अङ्क',
  howToEarn: 'बुकिङ सम्पन्न भएपछि हरेक NPR 100 मा 1 अङ्क पाउनुहोस्।',
  available: 'साट्न मिल्ने पुरस्कार',
  noneAvailable: 'अहिले कुनै पुरस्कार उपलब्ध छैन। तपाईंको अङ्कको म्याद सकिँदैन।',
  amountOff: '{{discountPaisa, money}} छुट',
  redeem: 'साट्नुहोस्',
  confirm: 'अर्को बुकिङमा {{discountPaisa, money}} छुट पाउन {{costPoints, number}} अङ्क खर्च गर्ने?',
  voucher: '{{discountPaisa, money}} को भौचर',
  voucherHint: 'यो तपाईंको अर्को बुकिङमा लागू हुन्छ।',
  useVoucher: 'मेरो {{discountPaisa, money}} को भौचर प्रयोग गर्ने',
  wasted:
    'भौचरले बुकिङको बढीमा 80% मात्र बेहोर्ने भएकाले यसको {{wastedPaisa, money}} खेर जान्छ। ठूलो बुकिङका लागि साँच्न यसलाई अफ गर्नुहोस्।',
  referTitle: 'साथीलाई रेफर गर्नुहोस्',
  referMessage:
    'साथीले तपाईंको कोडबाट खाता खोलेर पहिलो बुकिङ सम्पन्न गरेपछि तपाईंले {{points}} अङ्क पाउनुहुन्छ।',
  qrLabel: 'तपाईंको रेफरल कोडको QR',
  copy: 'कपी',
  copied: 'कोड कपी भयो।',
  shareQr: 'QR सेयर',
  invitation:
    'गोरेटो एपबाट नेपालका ट्रेक र बास थप शुल्कबिना बुक गर्नुहोस्। खाता खोल्दा मेरो कोड {{code}} प्रयोग गर्नुहोस्।',
  ledger: 'अङ्कको हिसाब',
  emptyTitle: 'अहिलेसम्म अङ्क छैन',
  reason: { booking: 'सम्पन्न बुकिङ', referral: 'रेफरल', redeem: 'पुरस्कार साटेको' },
};

export const problems = {
  report: 'समस्याको उजुरी गर्नुहोस्',
  field: 'के समस्या भयो?',
  message:
    '{{deadline, deadline}} सम्म एक पटक उजुरी पठाउन सक्नुहुन्छ। सञ्चालकले उजुरी देख्नुहुन्छ, र गोरेटोले निर्णय नगरेसम्म रकम पाउनुहुन्न। आपत् परे 100 मा फोन गर्नुहोस्।',
  state: {
    open: 'गोरेटोले यो उजुरी छानबिन गर्दै छ',
    upheld: 'उजुरी सदर भयो',
    dismissed: 'उजुरी खारेज भयो',
  },
};

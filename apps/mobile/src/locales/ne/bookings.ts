export const bookingForm = {
  title: 'बुकिङ',
  date: 'प्रस्थान',
  date_stay: 'चेक-इन',
  chooseDate: 'मिति छान्नुहोस्',
  party: 'यात्री',
  party_stay: 'पाहुना',
  partyHint: '{{limit}} जनासम्म',
  phone: 'सम्पर्क फोन',
  phoneHint: 'सञ्चालकले यो बुकिङका लागि यही नम्बर प्रयोग गर्नुहुन्छ।',
  continue: 'भुक्तानीमा जानुहोस्',
  pay: 'अहिले {{amountPaisa, money}} तिर्नुहोस्',
  payNote: 'जम्मा {{totalPaisa, money}} हो। रद्द गरे बैना फिर्ता हुँदैन।',
  payNote_paidInFull: 'यो पूरै मूल्य हो। रद्द गरे फिर्ता हुँदैन।',
  openHeld: 'त्यो बुकिङ खोल्नुहोस्',
  terms: {
    title: 'तिर्नुअघि',
    wallet: 'तिर्न नेपाली वालेट चाहिन्छ। तपाईंको सिट {{minutes}} मिनेटसम्म होल्ड हुन्छ।',
    answer:
      'सञ्चालकले अस्वीकार गरे, वा {{hours}} घण्टाभित्र (यात्रा त्यसअघि नै भए सुरु हुनुअघि) पक्का नगरे, पूरै रकम फिर्ता हुन्छ।',
    cancel: 'तपाईंले रद्द गरे बैना फिर्ता हुँदैन। बाँकी रकम भने त्यो तिर्ने म्यादभित्र रद्द गरे फिर्ता हुन्छ।',
    cancelPaidInFull: 'पूरै मूल्य नै बैना भएकाले, तपाईंले रद्द गरे केही पनि फिर्ता हुँदैन।',
    balance: 'म्यादभित्र बाँकी रकम नतिरे बुकिङ रद्द हुन्छ र बैना फिर्ता हुँदैन।',
  },
};

export const price = {
  title: 'मूल्य',
  payments: 'भुक्तानी',
  unitLine: '{{pricePaisa, money}} × {{travellers}}',
  reward: 'पुरस्कार',
  total: 'जम्मा',
  depositNow: 'अहिले बैना ({{percent}}%)',
  balance: 'बाँकी रकम',
  balanceDue: 'बाँकी रकमको म्याद',
  shortNotice: 'सुरु हुन 7 दिनभन्दा कम भएकाले पूरै मूल्य अहिल्यै तिर्नुपर्छ।',
  paid: 'तिरेको',
  refund: 'फिर्ता',
  stillToPay: 'तिर्न बाँकी',
};

export const guests = {
  title: 'को-को जाँदै हुनुहुन्छ',
  hint: 'परमिट र चेक-इनका लागि सञ्चालकलाई हरेकको नाम र राष्ट्रियता चाहिन्छ। परिचयपत्रमा भएजस्तै लेख्नुहोस्।',
  person: 'व्यक्ति {{number}}',
  nationality: 'राष्ट्रियता',
  missing_one: '1 जनाको नाम दिन बाँकी छ।',
  missing_other: '{{count}} जनाको नाम दिन बाँकी छ।',
  add: 'नाम थप्नुहोस्',
  edit: 'नाम सच्याउनुहोस्',
};

export const bookings = {
  mine: 'मेरा बुकिङ',
  incoming: 'आएका बुकिङ',
  tabs: { waiting: 'पर्खाइमा', upcoming: 'आगामी', past: 'पुराना', cancelled: 'रद्द' },
  emptyTitle: {
    waiting: 'जवाफ दिन केही बाँकी छैन',
    upcoming: 'आगामी बुकिङ छैन',
    past: 'पुरानो बुकिङ छैन',
    cancelled: 'रद्द भएको बुकिङ छैन',
  },
  emptyMessage: {
    travellerId: 'ट्रेक, बास वा टुर बुक गरेपछि त्यसको अवस्था यहाँ देखिन्छ।',
    operatorId: 'तपाईंका लिस्टिङमा बुकिङ आउनासाथ यहाँ देखिन्छन्।',
  },
  detailTitle: 'बुकिङ',
  reference: 'बुकिङ {{reference}}',
  onTheTrail: 'यात्रामा',
  paidInFull: 'चुक्ता',
  answerBy: '{{deadlineAt, deadline}} भित्र जवाफ दिनुहोस्',
  payDepositBy: '{{deadlineAt, deadline}} भित्र बैना तिर्नुहोस्',
  payBalanceBy: '{{deadlineAt, deadline}} भित्र बाँकी रकम तिर्नुहोस्',
  next: {
    traveller: {
      pending_payment:
        'तपाईंको सिट {{holdExpiresAt, deadline}} सम्म होल्डमा छ। कायम राख्न भुक्तानी गर्नुहोस्।',
      deposit_paid:
        'भुक्तानी प्राप्त भयो। सञ्चालकले {{answerBy, deadline}} भित्र पक्का नगरे पूरै रकम फिर्ता हुन्छ।',
      confirmed:
        'सञ्चालकले पक्का गर्नुभयो। बुकिङ र बैना जोगाउन {{payBy, deadline}} भित्र बाँकी रकम तिर्नुहोस्।',
      fully_paid: '{{startDate, weekdate}} का लागि सबै तयार छ। अब केही तिर्नुपर्दैन।',
      completed: 'गोरेटोसँग यात्रा गर्नुभएकोमा धन्यवाद।',
    },
    operator: {
      pending_payment: 'यात्रीको भुक्तानी पर्खँदै सिट {{holdExpiresAt, deadline}} सम्म होल्ड गरिएको छ।',
      deposit_paid:
        '{{answerBy, deadline}} भित्र पक्का वा अस्वीकार गर्नुहोस्। नत्र यात्रीलाई रकम फिर्ता हुन्छ।',
      confirmed: 'यात्रीले {{payBy, deadline}} भित्र बाँकी रकम तिर्नुपर्छ।',
      fully_paid: 'पूरा भुक्तानी भइसक्यो। यात्री {{startDate, weekdate}} मा आउनुहुन्छ।',
      completed: 'यो बुकिङ सम्पन्न भयो।',
    },
  },
  seatsReleased: 'सिट खुला गरिएको छ।',
  trip: 'यात्रा',
  dates: 'मिति',
  history: 'इतिहास',
  nepalTime: 'सबै समय नेपाली समयअनुसार छन्।',
  refundOf: '{{refundPaisa, money}} फिर्ता',
  toPay: 'वालेटबाट तिर्नुपर्ने',
  pay: { deposit: 'बैना तिर्नुहोस्', balance: 'बाँकी रकम तिर्नुहोस्' },
  paymentRefused: 'भुक्तानी हुन सकेन, तपाईंको पैसा काटिएको छैन। फेरि प्रयास गर्न सक्नुहुन्छ।',
  holdLeft: 'तिर्ने समय {{time}} बाँकी',
  partPaid:
    'यो रकम तपाईंको वालेटको सीमाभन्दा बढी भएकाले भाग-भाग गरेर तिर्नुपर्छ। अघि बढ्न अर्को भाग तिर्नुहोस्।',
  checkingTitle: 'तपाईंको भुक्तानी जाँच्दै छौँ',
  checkingMessage:
    'तपाईंको वालेटले {{amountPaisa, money}} अझै पक्का गरेको छैन। फेरि नतिर्नुहोस्; हामी जाँचिरहन्छौँ र खबर गर्छौं।',
  checkingWithStaff:
    'एक दिन बित्दा पनि तपाईंको वालेटले {{amountPaisa, money}} पक्का गरेको छैन। गोरेटो टिमले यसबारे बुझ्दै छ।',
  uncheckedTitle: 'तिरिसक्नुभएको भए फेरि नतिर्नुहोस्',
  uncheckedMessage: 'तपाईं अफलाइन हुँदा पनि हामी वालेटसँग जाँच्छौँ। सिग्नल आएपछि नतिजा यहीँ देखिन्छ।',
  checkAgain: 'अहिले जाँच्नुहोस्',
  stillChecking: 'वालेटबाट अझै नतिजा आएको छैन।',
  refunds: 'फिर्ता',
  notOwed: 'ढिलो आएको, दोहोरिएको वा रकम नमिलेको भुक्तानी',
  downloadInvoice: 'बिल {{number}}',
  cancel: 'बुकिङ रद्द गर्नुहोस्',
  cancelTitle: 'यो बुकिङ रद्द गर्ने?',
  cancelUnpaid: 'तपाईंले केही तिर्नुभएको छैन। तपाईंको सिट खुला गरिनेछ।',
  cancelPreview:
    'तपाईंलाई {{refundPaisa, money}} फिर्ता हुन्छ।\n{{keptPaisa, money}} सञ्चालकले राख्नुहुन्छ।\nरद्द गरेपछि उल्टाउन मिल्दैन।',
  cancelConfirm: 'हो, रद्द गर्नुहोस्',
  cancelled: 'तपाईंको बुकिङ रद्द भयो।',
  cancelAndRefund: 'रद्द गरी फिर्ता दिनुहोस्',
  keep: 'बुकिङ कायम राख्नुहोस्',
  confirm: 'पक्का गर्नुहोस्',
  decline: 'अस्वीकार',
  declineTitle: 'यो बुकिङ अस्वीकार गर्ने?',
  declineAndRefund: 'अस्वीकार गरी फिर्ता दिनुहोस्',
  fullRefundWarning: '{{name}} ले {{refundPaisa, money}} फिर्ता पाउनुहुन्छ र तपाईंले दिएको कारण देख्नुहुन्छ।',
};

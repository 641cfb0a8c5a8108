const TRIP = '{{startDate, date}} को {{title}}';
const REFUND = '{{refundPaisa, money}} तपाईंको वालेटमा फिर्ता हुनेछ।';

export const notices = {
  traveller: {
    deposit_covered: {
      title: 'भुक्तानी प्राप्त भयो',
      body: `${TRIP} का लागि {{depositPaisa, money}} प्राप्त भयो। बिल {{invoiceNumber}} एपमा तयार छ।`,
    },
    balance_covered: {
      title: 'पूरा भुक्तानी भयो',
      body: `${TRIP} का लागि {{balancePaisa, money}} प्राप्त भयो। बिल {{invoiceNumber}} एपमा तयार छ।`,
    },
    payment_refused: {
      title: 'भुक्तानी हुन सकेन',
      body: `${TRIP} का लागि तपाईंको पैसा काटिएको छैन। फेरि प्रयास गर्न सक्नुहुन्छ।`,
    },
    hold_expired: {
      title: 'होल्डको म्याद सकियो',
      body: `${TRIP} का लागि 30 मिनेटभित्र भुक्तानी नभएकाले सिट खुला गरियो।`,
    },
    operator_confirmed: { title: 'बुकिङ पक्का भयो', body: `सञ्चालकले ${TRIP} पक्का गर्नुभयो।` },
    operator_declined: {
      title: 'बुकिङ अस्वीकार भयो',
      body: `सञ्चालकले ${TRIP} का लागि बुकिङ लिन सक्नुभएन। ${REFUND}`,
    },
    answer_timed_out: {
      title: 'सञ्चालकको जवाफ आएन',
      body: `${TRIP} रद्द भयो। ${REFUND}`,
    },
    balance_overdue: {
      title: 'बुकिङ रद्द भयो',
      body: `${TRIP} का लागि बाँकी रकम समयमा तिरिएन। बैना फिर्ता हुँदैन।`,
    },
    traveller_cancelled: {
      title: 'तपाईंले बुकिङ रद्द गर्नुभयो',
      body: `${TRIP} रद्द भयो। {{refundPaisa, money}} फिर्ता हुन्छ।`,
    },
    operator_cancelled: {
      title: 'सञ्चालकले रद्द गर्नुभयो',
      body: `${TRIP} रद्द भयो। ${REFUND}`,
    },
    admin_cancelled: {
      title: 'गोरेटोले तपाईंको बुकिङ रद्द गरेको छ',
      body: `${TRIP} रद्द भयो। ${REFUND}`,
    },
    trip_completed: { title: 'आफ्नो अनुभव सुनाउनुहोस्', body: 'अब {{title}} को रिभ्यु लेख्न सक्नुहुन्छ।' },
    problem_upheld: { title: 'तपाईंको उजुरी सदर भयो', body: `${TRIP} बापत ${REFUND}` },
    problem_dismissed: {
      title: 'हामीले तपाईंको उजुरी जाँच्यौँ',
      body: `${TRIP} बापत रकम फिर्ता हुँदैन। कारण हेर्न बुकिङ खोल्नुहोस्।`,
    },
    balance_reminder: {
      title: 'बाँकी रकम तिर्ने म्याद नजिकियो',
      body: `${TRIP} कायम राख्न {{payBy, deadline}} भित्र {{unpaidPaisa, money}} तिर्नुहोस्।`,
    },
    payment_not_owed: {
      title: 'एउटा भुक्तानी फिर्ता गर्दै छौँ',
      body: `${TRIP} का लागि आएको एउटा भुक्तानी प्रयोग गर्न मिलेन। ${REFUND}`,
    },
    refund_sent: {
      title: 'फिर्ता रकम पठाइयो',
      body: `${TRIP} बापत तपाईंलाई {{refundPaisa, money}} पठायौँ।`,
    },
  },
  operator: {
    deposit_covered: {
      title: 'नयाँ बुकिङको जवाफ दिनुहोस्',
      body: `${TRIP} का लागि {{travellers}} जनाको भुक्तानी आयो। {{answerBy, deadline}} भित्र जवाफ दिनुहोस्।`,
    },
    balance_covered: {
      title: 'बाँकी रकम आयो',
      body: `${TRIP}: बुकिङ {{reference}} को पूरा भुक्तानी भयो।`,
    },
    payment_refused: {
      title: 'पाहुनाको भुक्तानी हुन सकेन',
      body: `${TRIP}: बुकिङ {{reference}} को भुक्तानी अझै आएको छैन।`,
    },
    hold_expired: { title: 'सिट खुला भयो', body: `${TRIP} मा भुक्तानी नभएको होल्डको म्याद सकियो।` },
    operator_confirmed: {
      title: 'तपाईंले बुकिङ पक्का गर्नुभयो',
      body: `${TRIP}: बुकिङ {{reference}} पक्का भयो।`,
    },
    operator_declined: {
      title: 'तपाईंले बुकिङ अस्वीकार गर्नुभयो',
      body: `${TRIP}: बुकिङ {{reference}} को रकम फिर्ता गरिँदै छ।`,
    },
    answer_timed_out: {
      title: 'एउटा बुकिङको जवाफ दिइएन',
      body: `${TRIP}: बुकिङ {{reference}} रद्द भयो र रकम फिर्ता गरियो।`,
    },
    balance_overdue: {
      title: 'बाँकी रकम आएन',
      body: `${TRIP}: बुकिङ {{reference}} रद्द भयो। {{paidPaisa, money}} तपाईंले पाउनुहुन्छ।`,
    },
    traveller_cancelled: {
      title: 'पाहुनाले रद्द गर्नुभयो',
      body: `${TRIP}: बुकिङ {{reference}} रद्द भयो। {{paidPaisa, money}} तपाईंले पाउनुहुन्छ।`,
    },
    operator_cancelled: {
      title: 'तपाईंले बुकिङ रद्द गर्नुभयो',
      body: `${TRIP}: बुकिङ {{reference}} को रकम फिर्ता गरिँदै छ।`,
    },
    admin_cancelled: {
      title: 'गोरेटोले बुकिङ रद्द गरेको छ',
      body: `${TRIP}: बुकिङ {{reference}} को रकम फिर्ता गरिँदै छ।`,
    },
    trip_completed: {
      title: 'बुकिङ सम्पन्न भयो',
      body: 'बुकिङ {{reference}} को कमाइ यात्रा सकिएको 3 दिनपछि फुकुवा हुन्छ।',
    },
    problem_reported: {
      title: 'पाहुनाले समस्याको उजुरी गर्नुभयो',
      body: 'गोरेटोले छानबिन गरुन्जेल बुकिङ {{reference}} को कमाइ होल्डमा रहन्छ।',
    },
    problem_upheld: {
      title: 'उजुरी सदर भयो',
      body: 'बुकिङ {{reference}} को {{refundPaisa, money}} फिर्ता गरिँदै छ।',
    },
    problem_dismissed: {
      title: 'उजुरी खारेज भयो',
      body: 'बुकिङ {{reference}} मा रकम फिर्ता गर्नुपर्दैन।',
    },
  },
  account: {
    verification_approved: {
      title: 'तपाईंको व्यवसाय प्रमाणित भयो',
      body: 'तपाईंको विवरण स्वीकृत भयो। अब लिस्टिङ प्रकाशित गर्न सक्नुहुन्छ।',
    },
    verification_rejected: {
      title: 'तपाईंको विवरण स्वीकृत भएन',
      body: 'कारण हेर्न र फेरि पठाउन “प्रमाणीकरण” खोल्नुहोस्।',
    },
    listing_unpublished: {
      title: 'लिस्टिङको प्रकाशन रोकियो',
      body: 'गोरेटोले {{title}} बिक्रीबाट हटायो। कारण हेर्न लिस्टिङ खोल्नुहोस्।',
    },
    payout_recorded: {
      title: 'रकम निकासा भयो',
      body: 'गोरेटोले तपाईंको निकासा खातामा {{amountPaisa, money}} पठायो।',
    },
    price_dropped: {
      title: 'मूल्य अलर्ट',
      body: '{{title}} को मूल्य अब प्रतिव्यक्ति {{pricePaisa, money}} छ।',
    },
    seats_free: {
      title: 'सिट खाली भयो',
      body: `${TRIP} मा अब तपाईंको समूहलाई पुग्ने सिट छ। पहिले बुक गर्नेले पाउँछ।`,
    },
    points_earned: { title: 'तपाईंले अङ्क पाउनुभयो', body: '{{title}} बापत {{points, number}} अङ्क।' },
    referral_earned: {
      title: 'तपाईंको साथीले यात्रा गर्नुभयो',
      body: 'रेफरलबापत तपाईंले {{points, number}} अङ्क पाउनुभयो।',
    },
    review_received: {
      title: 'नयाँ रिभ्यु',
      body: 'एक यात्रीले {{title}} लाई 5 मा {{rating}} रेटिङ दिनुभयो।',
    },
    deletion_warning: {
      title: 'तपाईंको खाता चाँडै मेटिनेछ',
      body: 'तपाईंको बुकिङ चालु छ वा पैसा पाउन बाँकी छ। अनुरोध रद्द नगरे {{eraseAt, datetime}} मा चालु बुकिङहरू रद्द हुनेछन्।',
    },
  },
};

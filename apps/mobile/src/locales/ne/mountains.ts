export const weather = {
  title: 'हिमाली मौसम',
  point:
    '{{name}}, उचाइ {{altitudeM, number}} मिटर। अधिकतम र न्यूनतम तापक्रम °C मा, वर्षा वा हिउँ मिमिमा।',
  asOf: '{{credit}}, {{fetchedAt, datetime}} को अपडेट',
  snow: 'हिउँ पर्ने सम्भावना',
  hardFrost: 'राति कडा तुसारो',
  dayLabel:
    '{{label}}: {{condition}}, अधिकतम {{high}}, न्यूनतम {{low}}, वर्षा वा हिउँ {{precipitation}} मिमि',
  conditions: {
    clear: 'सफा',
    partlyCloudy: 'आंशिक बदली',
    cloudy: 'बदली',
    fog: 'कुहिरो',
    rain: 'वर्षा',
    freezingRain: 'बरफ जम्ने वर्षा',
    snow: 'हिमपात',
    thunderstorm: 'चट्याङसहित वर्षा',
  },
};

export const ascent = {
  title: 'चढाइको जाँच',
  chartLabel: 'हरेक रात सुत्ने उचाइ: {{heights}}',
  riskLabel: 'चढाइको जोखिम',
  risk: { low: 'कम', moderate: 'मध्यम', high: 'उच्च' },
  summary: {
    low: 'हरेक रातको बास उचाइ चढ्नेबारे प्रकाशित सल्लाहअनुसार छ।',
    moderate:
      'धेरै चल्तीका रुटमा जस्तै, चिन्ह लगाइएका रातमा सल्लाह दिइएभन्दा छिटो उचाइ बढ्छ। बिस्तारै हिँड्नुहोस् र लेक लागेका लक्षणमा ध्यान दिनुहोस्।',
    high: 'यो रुटमा सल्लाह दिइएभन्दा निकै छिटो उचाइ बढ्छ। सञ्चालकलाई बास बस्ने रात थप्न भन्नुहोस्।',
  },
  warning: {
    highStart:
      'रात {{night}}, {{place}}: होचो ठाउँबाट सीधै {{altitudeM, number}} मिटर पुगिन्छ। पहिले करिब {{extraNightAtM, number}} मिटरमा बास बस्नुहोस्।',
    fastGain:
      'रात {{night}}, {{place}}: उचाइ {{gainM, number}} मिटर बढ्छ, जबकि सल्लाह 500 मिटरसम्मको हो। करिब {{extraNightAtM, number}} मिटरमा थप एक रात बस्दा राम्रो हुन्छ।',
    missingRest:
      'रात {{night}}, {{place}}: आरामको दिनबिना उचाइ {{gainM, number}} मिटर बढ्छ। करिब {{extraNightAtM, number}} मिटरमा एक दिन आराम थप्नुहोस्।',
  },
  signsTitle: 'लेक लागेका लक्षण',
  signs: {
    mild: {
      name: 'लेक लाग्नु (AMS)',
      signs: 'टाउको दुख्नुका साथै वाकवाकी लाग्ने, खान मन नलाग्ने वा थकाइ लाग्ने।',
      action: 'अझ माथि गएर नसुत्नुहोस्। लक्षण बढे तल झर्नुहोस्।',
    },
    brain: {
      name: 'दिमाग सुन्निनु (HACE)',
      signs: 'टाउको दुखाइ बढ्दै जाने, लडखडाउने, अलमलिने वा झुम्म भएर निद्रा लागिरहने।',
      action: 'तुरुन्तै तल झर्नुहोस् र मद्दत माग्नुहोस्। यसले केही घण्टामै ज्यान लिन सक्छ।',
    },
    lungs: {
      name: 'फोक्सोमा पानी जम्नु (HAPE)',
      signs: 'आराम गर्दा पनि सास फेर्न गाह्रो हुने, खोकी लाग्ने वा छाती कसिने।',
      action: 'सकेसम्म कम बल लगाएर तुरुन्तै तल झर्नुहोस् र मद्दत माग्नुहोस्।',
    },
  },
  source:
    'Wilderness Medical Society र अमेरिकी CDC को सल्लाहमा आधारित। शरीर फिट हुँदैमा लेक लाग्नबाट बचिँदैन। औषधिबारे डाक्टरलाई सोध्नुहोस्।',
};

export const tripPack = {
  title: 'यात्रा प्याक',
  open: 'भौचर, रुट र सामानको सूची। अफलाइन पनि चल्छ।',
  homeTitle: 'यात्रा प्याक: {{title}}',
  homeSubtitle: '{{startDate, weekdate}} · अफलाइन पनि चल्छ',
  startsIn_one: 'भोलि सुरु हुन्छ। यो प्याक नेटवर्क नहुँदा पनि चल्छ।',
  startsIn_other: '{{count}} दिनपछि सुरु हुन्छ। यो प्याक नेटवर्क नहुँदा पनि चल्छ।',
  tonight: 'दिन {{number}}। आजको बास {{place}}, {{sleepAltitudeM, number}} मिटरमा।',
  today: 'आज',
  qrLabel: 'सञ्चालकले यो बुकिङ खोल्ने QR कोड',
  emergency: 'आपत्कालीन नम्बर',
  services: { police: 'प्रहरी', ambulance: 'एम्बुलेन्स', touristPolice: 'पर्यटक प्रहरी' },
  share: 'यात्रा सेयर गर्नुहोस्',
  shareIntro: 'मेरो यात्रा: {{title}}, {{startDate, date}} देखि {{endDate, date}} सम्म।',
  shareContact: 'सञ्चालक: {{name}}, {{phone}}। गोरेटो बुकिङ {{reference}}।',
  packing: 'सामानको सूची',
  items: {
    idCard: 'परिचयपत्र वा पासपोर्ट, फोटोकपीसहित',
    cash: 'खुद्रा पैसा',
    powerBank: 'चार्जर र पावर बैंक',
    firstAid: 'फर्स्ट एड किट र आफ्ना औषधि',
    sunProtection: 'घाम छेक्ने टोपी र सनक्रिम',
    boots: 'लगाएर बानी परेको ट्रेकिङ जुत्ता',
    waterBottle: 'पानीको बोतल र प्युरिफायर',
    headTorch: 'हेड टर्च',
    rainGear: 'रेनकोट र झोलाको कभर',
    warmJacket: 'न्यानो ज्याकेट र थर्मल लुगा',
    hatAndGloves: 'न्यानो टोपी र पन्जा',
    sleepingBag: 'चारै मौसममा हुने स्लिपिङ ब्याग',
    sunglasses: 'हिउँको चमक छेक्ने कालो चस्मा',
    microspikes: 'बरफमा हिँड्ने स्पाइक',
    leechSocks: 'जुका छेक्ने मोजा',
    repellent: 'किरा भगाउने क्रिम',
  },
};

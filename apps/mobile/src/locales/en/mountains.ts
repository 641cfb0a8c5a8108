export const weather = {
  title: 'Mountain weather',
  point: '{{name}}, at {{altitudeM, number}} m. High and low in °C, rain or snow in mm.',
  asOf: '{{credit}}, as of {{fetchedAt, datetime}}',
  snow: 'Snow expected',
  hardFrost: 'Hard frost at night',
  dayLabel:
    '{{label}}: {{condition}}, high {{high}}, low {{low}}, precipitation {{precipitation}} mm',
  conditions: {
    clear: 'clear',
    partlyCloudy: 'partly cloudy',
    cloudy: 'cloudy',
    fog: 'fog',
    rain: 'rain',
    freezingRain: 'freezing rain',
    snow: 'snow',
    thunderstorm: 'thunderstorm',
  },
};

export const ascent = {
  title: 'Ascent check',
  chartLabel: 'Sleeping height by night: {{heights}}',
  riskLabel: 'Ascent risk',
  risk: { low: 'Low', moderate: 'Moderate', high: 'High' },
  summary: {
    low: 'Every night keeps to the published guidance on gaining height.',
    moderate:
      'The marked nights climb faster than the guidance advises, as many standard routes do. Walk slowly, and watch for signs of illness.',
    high: 'This route gains height much faster than the guidance advises. Ask the operator for extra nights.',
  },
  warning: {
    highStart:
      'Night {{night}}, {{place}}: straight from low ground to {{altitudeM, number}} m. Sleep near {{extraNightAtM, number}} m first.',
    fastGain:
      'Night {{night}}, {{place}}: up {{gainM, number}} m, where 500 m is advised. An extra night near {{extraNightAtM, number}} m would help.',
    missingRest:
      'Night {{night}}, {{place}}: {{gainM, number}} m gained with no rest day. Add one near {{extraNightAtM, number}} m.',
  },
  signsTitle: 'Signs of altitude illness',
  signs: {
    mild: {
      name: 'Mountain sickness (AMS)',
      signs: 'Headache, with nausea, poor appetite or tiredness.',
      action: 'Don’t sleep any higher. Go down if it gets worse.',
    },
    brain: {
      name: 'Swelling of the brain (HACE)',
      signs: 'A worsening headache, clumsiness, confusion or drowsiness.',
      action: 'Go down at once and call for help. It can kill within hours.',
    },
    lungs: {
      name: 'Fluid in the lungs (HAPE)',
      signs: 'Breathlessness even at rest, a cough, or a tight chest.',
      action: 'Go down at once, with as little effort as possible, and call for help.',
    },
  },
  source:
    'Based on guidance from the Wilderness Medical Society and the US CDC. Being fit doesn’t protect you. Ask a doctor about medicines.',
};

export const tripPack = {
  title: 'Trip pack',
  open: 'Voucher, route and packing list. Works offline.',
  homeTitle: 'Trip pack: {{title}}',
  homeSubtitle: '{{startDate, weekdate}} · works offline',
  startsIn_one: 'Starts tomorrow. This pack works with no signal.',
  startsIn_other: 'Starts in {{count}} days. This pack works with no signal.',
  tonight: 'Day {{number}}. Tonight you sleep at {{place}}, {{sleepAltitudeM, number}} m.',
  today: 'Today',
  qrLabel: 'QR code that opens this booking for the operator',
  emergency: 'Emergency numbers',
  services: { police: 'Police', ambulance: 'Ambulance', touristPolice: 'Tourist Police' },
  share: 'Share my trip',
  shareIntro: 'My trip: {{title}}, {{startDate, date}} to {{endDate, date}}.',
  shareContact: 'Operator: {{name}}, {{phone}}. Goreto booking {{reference}}.',
  packing: 'Packing list',
  items: {
    idCard: 'ID or passport, with copies',
    cash: 'Cash in small notes',
    powerBank: 'Charger and power bank',
    firstAid: 'First-aid kit and your own medicines',
    sunProtection: 'Sun hat and sun cream',
    boots: 'Worn-in walking boots',
    waterBottle: 'Water bottle and purifier',
    headTorch: 'Head torch',
    rainGear: 'Rain jacket and pack cover',
    warmJacket: 'Warm jacket and thermal layers',
    hatAndGloves: 'Warm hat and gloves',
    sleepingBag: 'Four-season sleeping bag',
    sunglasses: 'Sunglasses for snow glare',
    microspikes: 'Spikes for icy trails',
    leechSocks: 'Leech socks',
    repellent: 'Insect repellent',
  },
};

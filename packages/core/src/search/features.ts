/** What a listing can offer, with the phrases that people and operators use for it. */
// prettier-ignore
export const FEATURE_PHRASES = {
  teahouse: ['tea house', 'tea houses', 'teahouse', 'teahouses', 'टी हाउस', 'टि हाउस'],
  camping: ['camping', 'tent', 'tents', 'tented', 'क्याम्पिङ'],
  guide: ['guide', 'guides', 'guided', 'गाइड'],
  porter: ['porter', 'porters', 'bhariya', 'भरिया', 'पोर्टर'],
  permits: ['permit', 'permits'],
  meals: ['meals', 'meal', 'full board', 'food included', 'khana', 'खाना'],
  breakfast: ['breakfast', 'ब्रेकफास्ट'],
  transport: ['transport', 'transportation', 'pickup', 'pick up', 'यातायात'],
  flights: ['flights', 'flight included', 'with flight'],
  lake: ['lake', 'lakes', 'lakefront', 'tal', 'taal', 'ताल'],
  sunrise: ['sunrise', 'सूर्योदय'],
  hotSprings: ['hot spring', 'hot springs', 'tatopani', 'तातोपानी'],
  temples: ['temple', 'temples', 'mandir', 'monastery', 'monasteries', 'stupa', 'stupas', 'heritage', 'pilgrimage', 'मन्दिर', 'गुम्बा'],
  wildlife: ['safari', 'safaris', 'wildlife', 'jungle', 'rhino', 'rhinos', 'tiger', 'सफारी', 'जंगल', 'जङ्गल'],
  birds: ['birdwatching', 'bird watching', 'birding', 'birds'],
  rafting: ['rafting', 'raft', 'white water', 'whitewater', 'र्याफ्टिङ', 'र्याफ्टिंग'],
  paragliding: ['paragliding', 'paraglide', 'para gliding', 'प्याराग्लाइडिङ', 'प्याराग्लाइडिंग'],
  boating: ['boating', 'canoe', 'canoeing', 'kayak', 'kayaking', 'डुङ्गा'],
  biking: ['biking', 'cycling', 'bike', 'साइकल'],
  bungee: ['bungee', 'bungy', 'bunjee', 'बन्जी'],
  zipline: ['zipline', 'zip line', 'zipflyer', 'ziplining', 'जिपलाइन'],
  canyoning: ['canyoning', 'क्यानोनिङ'],
  caves: ['cave', 'caves', 'caving', 'गुफा'],
} as const satisfies Record<string, readonly string[]>;

export type Feature = keyof typeof FEATURE_PHRASES;
export const FEATURES = Object.keys(FEATURE_PHRASES) as Feature[];

// prettier-ignore
/** Each number in English, romanised Nepali and Devanagari. */
export const NUMBER_WORDS: [value: number, phrases: string][] = [
  [1, 'one, single, ek, euta, एक'], [1.5, 'dedh, dhed, डेढ'], [2, 'two, couple, couple of, dui, duee, दुई, दुइ'],
  [2.5, 'adhai, dhai, अढाई'], [3, 'three, tin, teen, तीन, तिन'], [4, 'four, char, chaar, चार'],
  [5, 'five, panch, paanch, pach, पाँच, पाच, पांच'], [6, 'six, chha, cha, xa, छ'], [7, 'seven, saat, sat, सात'],
  [8, 'eight, aath, ath, आठ'], [9, 'nine, nau, नौ'], [10, 'ten, das, dus, dash, दस, दश'],
  [11, 'eleven, eghara, एघार'], [12, 'twelve, dozen, barha, bahra, बाह्र'], [13, 'thirteen, terha, tehra, तेह्र'],
  [14, 'fourteen, chaudha, चौध'], [15, 'fifteen, pandhra, pandra, पन्ध्र'], [16, 'sixteen, sorha, सोह्र'],
  [17, 'seventeen, satra, सत्र'], [18, 'eighteen, athara, अठार'], [19, 'nineteen, unnais, उन्नाइस'],
  [20, 'twenty, bis, bees, बीस, बिस'], [25, 'pachis, pachchis, पच्चीस, पच्चिस'], [30, 'thirty, tis, tees, तीस, तिस'],
  [35, 'paitis, पैंतीस'], [40, 'forty, fourty, chalis, चालीस, चालिस'], [45, 'paitalis, पैंतालीस'],
  [50, 'fifty, pachas, pachaas, पचास'], [60, 'sixty, sathi, saathi, साठी'], [70, 'seventy, sattari, सत्तरी'],
  [80, 'eighty, asi, assi, असी'], [90, 'ninety, nabbe, नब्बे'],
];

// prettier-ignore
/** January first. A Bikram Sambat month or a festival maps to the month in which it mostly begins. */
export const MONTH_WORDS = [
  'january, jan, जनवरी, magh, माघ',
  'february, feb, फेब्रुअरी, फेब्रुवरी, falgun, fagun, phagun, फागुन',
  'march, mar, मार्च, chaitra, chait, चैत, चैत्र, holi',
  'april, apr, अप्रिल, baisakh, baishakh, वैशाख, बैशाख',
  'may, मे, jestha, jeth, जेठ',
  'june, jun, जुन, asar, ashad, असार',
  'july, jul, जुलाई, shrawan, saun, साउन',
  'august, aug, अगस्ट, अगस्त, bhadra, bhadau, भदौ, janai purnima',
  'september, sep, sept, सेप्टेम्बर, asoj, ashoj, ashwin, असोज',
  'october, oct, अक्टोबर, kartik, kattik, कात्तिक, कार्तिक, dashain, dasain, दशैं, दसैं',
  'november, nov, नोभेम्बर, mangsir, mansir, मंसिर, मङ्सिर, tihar, तिहार',
  'december, dec, डिसेम्बर, poush, पुस, पुष, christmas, xmas',
];

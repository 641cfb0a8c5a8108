import type { RegionId } from './regions';

/** Other spellings of each region, and well-known places inside it, in lower case. */
const ALIASES: Record<RegionId, string> = {
  everest:
    'khumbu, solukhumbu, solu, sagarmatha, namche, namche bazaar, lukla, phaplu, jiri, tengboche, dingboche, khumjung, thame, ama dablam, island peak, mera peak, lobuche, pikey, pikey peak, three passes, three pass, 3 passes, cho la, renjo la, kongma la, सगरमाथा, एभरेस्ट, एभरेष्ट, खुम्बु, सोलुखुम्बु, नाम्चे, लुक्ला',
  annapurna:
    'anapurna, manang, ghandruk, ghandrung, khopra, khopra ridge, mohare, mohare danda, dhampus, australian camp, panchase, sikles, kapuche, kori, khumai, khumai danda, ghalegaun, ghale gaun, lwang, nar phu, machhapuchhre, machapuchare, jhinu, chhomrong, ulleri, besisahar, अन्नपूर्ण, अन्नपुर्ण, अन्नपूर्णा, मनाङ, घान्द्रुक, घलेगाउँ, सिक्लेस, धम्पुस, खोप्रा, खुमै, माछापुच्छ्रे',
  langtang:
    'lantang, rasuwa, syabrubesi, dhunche, helambu, tamang heritage, tamang heritage trail, briddim, gatlang, ama yangri, panch pokhari, लाङटाङ, लाङ्टाङ, लाङ्गटाङ, लांगटांग, हेलम्बु, रसुवा',
  manaslu: 'manasalu, tsum, tsum valley, samagaun, मनास्लु, मनासलु, मनास्लू',
  mustang:
    'jomsom, muktinath, marpha, kagbeni, lower mustang, मुस्ताङ, मुस्ताङ्ग, मुस्तांग, मुक्तिनाथ, जोमसोम, मार्फा, कागबेनी',
  dolpo: 'dolpa, upper dolpo, lower dolpo, shey gompa, dunai, डोल्पा, डोल्पो',
  rara: 'mugu, karnali, रारा, मुगु',
  makalu: 'barun, barun valley, sankhuwasabha, मकालु, मकालू',
  kanchenjunga:
    'kangchenjunga, kanchanjunga, kanchanjangha, taplejung, ghunsa, pathibhara, कञ्चनजङ्घा, कञ्चनजंघा, कन्चनजंघा, कञ्चनजङ्गा, कंचनजंघा, ताप्लेजुङ, पाथीभरा',
  kathmandu:
    'ktm, katmandu, thamel, boudha, bouddha, boudhanath, swayambhu, swayambhunath, monkey temple, pashupati, pashupatinath, basantapur, lazimpat, baneshwor, kirtipur, shivapuri, chandragiri, काठमाडौं, काठमाडौँ, काठमाडौ, काठमाण्डौ, काठमाण्डौं, काठमान्डु, ठमेल, बौद्ध, स्वयम्भू, पशुपति, पशुपतिनाथ, वसन्तपुर, शिवपुरी, चन्द्रागिरि',
  pokhara:
    'pkr, pkh, pokhra, phewa, fewa, lakeside, sarangkot, begnas, pumdikot, kaski, पोखरा, फेवा, फेवाताल, लेकसाइड, सराङकोट, बेगनास',
  chitwan:
    'sauraha, bharatpur, meghauli, narayangarh, narayanghat, chitwan national park, चितवन, सौराहा, भरतपुर',
  lumbini: 'buddha, maya devi, mayadevi, kapilvastu, tilaurakot, लुम्बिनी, लुम्बिनि, लुम्विनी',
  bhaktapur: 'bhadgaon, bkt, changu, changunarayan, changu narayan, thimi, nyatapola, भक्तपुर',
  lalitpur: 'patan, jhamsikhel, jawalakhel, pulchowk, sanepa, godawari, bungamati, ललितपुर, पाटन',
  nagarkot: 'नगरकोट',
  bandipur: 'बन्दीपुर, बन्दिपुर',
  tansen: 'palpa, rani mahal, ranimahal, तानसेन, पाल्पा, रानीमहल',
  janakpur: 'janakpurdham, janaki, janaki mandir, mithila, जनकपुर, जनकपुरधाम, जानकी',
  ilam: 'illam, kanyam, antu, antu danda, shree antu, sandakpur, इलाम, ईलाम, कन्याम',
  dharan: 'bhedetar, धरान, भेडेटार',
  biratnagar: 'विराटनगर, बिराटनगर',
  butwal: 'बुटवल',
  bhairahawa: 'siddharthanagar, भैरहवा',
  nepalgunj: 'nepalganj, नेपालगञ्ज, नेपालगंज',
  dhangadhi: 'धनगढी',
  jumla: 'जुम्ला',
};

export function listRegionNames(region: RegionId): string[] {
  return [region, ...ALIASES[region].split(', ')];
}

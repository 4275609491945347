// Town positions are from GeoNames (CC BY 4.0). The choice of towns, the
// grouping of villages, the Arabic and the outposts are model-written.

type Town = {
  region: string;
  arabic: string;
  lat: number;
  lon: number;
  /** Search words only: naming a village would give away a neighbourhood. */
  villages: string;
};

export const BAHRAIN_TOWNS: Town[] = [
  {
    region: "A'ali",
    arabic: 'عالي',
    lat: 26.162,
    lon: 50.516,
    villages: 'Buri|بوري|Salmabad|سلماباد',
  },
  {
    region: 'Askar',
    arabic: 'عسكر',
    lat: 26.057,
    lon: 50.616,
    villages: 'Al Dur|الدور|Jaww|جو|Durrat Al Bahrain|درة البحرين|Hawar|حوار',
  },
  {
    region: 'Budaiya',
    arabic: 'البديع',
    lat: 26.213,
    lon: 50.45,
    villages: 'Bani Jamra|بني جمرة|Barbar|باربار|Diraz|الدراز',
  },
  {
    region: 'Hamad Town',
    arabic: 'مدينة حمد',
    lat: 26.115,
    lon: 50.507,
    villages:
      'Dar Kulaib|دار كليب|Dumistan|دمستان|Hamala|الهملة|Karzakan|كرزكان|Malkiya|المالكية|Sadad|صدد|Shahrakan|شهركان',
  },
  {
    region: 'Hidd',
    arabic: 'الحد',
    lat: 26.246,
    lon: 50.654,
    villages: 'Galali|قلالي',
  },
  {
    region: 'Isa Town',
    arabic: 'مدينة عيسى',
    lat: 26.174,
    lon: 50.548,
    villages: '',
  },
  {
    region: 'Jidhafs',
    arabic: 'جد حفص',
    lat: 26.219,
    lon: 50.548,
    villages:
      'Jid Ali|جد علي|Karbabad|كرباباد|Muqsha|المقشع|Sanabis|سنابس|Seef|ضاحية السيف|Tubli|توبلي',
  },
  {
    region: 'Manama',
    arabic: 'المنامة',
    lat: 26.228,
    lon: 50.586,
    villages: 'Juffair|الجفير|Adliya|العدلية|Hoora|الحورة|Gudaibiya|القضيبية',
  },
  {
    region: 'Muharraq',
    arabic: 'المحرق',
    lat: 26.257,
    lon: 50.612,
    villages:
      'Al Dair|الدير|Arad|عراد|Busaiteen|البسيتين|Samaheej|سماهيج|Amwaj|أمواج|Diyar|ديار',
  },
  {
    region: 'Riffa',
    arabic: 'الرفاع',
    lat: 26.13,
    lon: 50.555,
    villages: 'Awali|عوالي|Nuwaidrat|النويدرات|West Riffa|الرفاع الغربي',
  },
  {
    region: 'Saar',
    arabic: 'سار',
    lat: 26.194,
    lon: 50.482,
    villages:
      'Abu Saiba|أبو صيبع|Al Hajar|الحجر|Al Markh|المرخ|Al Qadam|القدم|Bu Quwah|بوقوة|Jabalat Habashi|جبلة حبشي|Janabiya|الجنبية|Jannusan|جنوسان|Jasra|الجسرة|Karranah|كرانة|Maqaba|مقابة|Shakhura|الشاخورة',
  },
  {
    region: 'Sitra',
    arabic: 'سترة',
    lat: 26.155,
    lon: 50.621,
    villages: "Eker|العكر|Jurdab|جرداب|Ma'ameer|المعامير|Sanad|سند",
  },
  {
    region: 'Zallaq',
    arabic: 'الزلاق',
    lat: 26.047,
    lon: 50.486,
    villages: 'Sakhir|الصخير',
  },
];

/** Places that lie nearer to another town, or to Qatar, than to their own. */
export const BAHRAIN_OUTPOSTS: Pick<Town, 'region' | 'lat' | 'lon'>[] = [
  {region: 'Askar', lat: 25.66, lon: 50.76}, // Hawar
  {region: 'Hamad Town', lat: 26.069, lon: 50.504}, // Dar Kulaib
  {region: 'Muharraq', lat: 26.29, lon: 50.66}, // Amwaj
];

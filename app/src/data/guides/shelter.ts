import type {Guide} from './types';

export const shelter: Guide = {
  id: 'shelter',
  title: {en: 'Shelter in place', ar: 'الاحتماء في المكان'},
  summary: {
    en: 'Sirens, missiles, drones, explosions',
    ar: 'صفارات الإنذار، الصواريخ، المسيّرات، الانفجارات',
  },
  caution: {
    en: 'For a blast, go low. For chemical gas outside, do the opposite and go high: see “Chemical or gas”.',
    ar: 'عند الانفجار انزل إلى الأسفل. أما عند غاز كيميائي في الخارج فافعل العكس واصعد إلى الأعلى: راجع «المواد الكيميائية والغاز».',
  },
  sections: [
    {
      title: {en: 'Siren or attack', ar: 'صفارة أو هجوم'},
      steps: [
        {
          id: 'go-now',
          from: ['AA'],
          en: 'When you hear a siren, go straight to the nearest safe place. Stay calm.',
          ar: 'عند سماع الصفارة توجّه فورًا إلى أقرب مكان آمن. ابقَ هادئًا.',
        },
        {
          id: 'go-low',
          from: ['USEMB'],
          en: 'Indoors: get to the lowest floor. Keep away from windows and outside walls.',
          ar: 'في الداخل: انزل إلى أدنى طابق. ابتعد عن النوافذ والجدران الخارجية.',
        },
        {
          id: 'outdoors',
          from: ['USEMB'],
          en: 'Outdoors: get into a strong building. If there is none, lie down and cover your head.',
          ar: 'في الخارج: ادخل مبنى متينًا. إن لم تجد فانبطح وغطِّ رأسك.',
        },
        {
          id: 'stay-in',
          from: ['R360', 'GN'],
          en: 'Stay inside and follow official news. Debris can fall even after an interception. Do not assume that another siren means it is safe.',
          ar: 'ابقَ في الداخل وتابع الأخبار الرسمية. قد تسقط الشظايا حتى بعد الاعتراض. لا تفترض أن صفارة أخرى تعني زوال الخطر.',
        },
      ],
    },
    {
      title: {
        en: 'Blast or fire in your building',
        ar: 'انفجار أو حريق في مبناك',
      },
      steps: [
        {
          id: 'table',
          from: ['READY-X'],
          en: 'Take cover by a strong table. Then get out by the stairs, never the lift.',
          ar: 'احتمِ بطاولة متينة. ثم اخرج عبر الدرج ولا تستخدم المصعد.',
        },
        {
          id: 'smoke',
          from: ['READY-X'],
          en: 'Crawl below the smoke. Do not open a door that is hot.',
          ar: 'ازحف تحت الدخان. لا تفتح بابًا ساخنًا.',
        },
        {
          id: 'stay-out',
          from: ['READY-X'],
          en: 'Once you are out, never go back in.',
          ar: 'إذا خرجت فلا تعد إلى الداخل أبدًا.',
        },
      ],
    },
    {
      title: {en: 'Afterwards', ar: 'بعد الهجوم'},
      steps: [
        {
          id: 'debris',
          from: ['USEMB', 'GN', 'TA'],
          en: 'Keep away from debris and places that were hit. If you see a suspicious object, stay back and call 999.',
          ar: 'ابتعد عن الحطام والمواقع المصابة. إن رأيت جسمًا مشبوهًا فابتعد عنه واتصل بـ 999.',
        },
        {
          id: 'no-filming',
          from: ['GN'],
          en: 'Do not film military operations or debris sites. Do not pass on rumours.',
          ar: 'لا تصوّر العمليات العسكرية ولا مواقع الحطام. لا تتناقل الشائعات.',
        },
        {
          id: 'roads',
          from: ['AZ'],
          en: 'Use main roads only if you must.',
          ar: 'لا تستخدم الطرق الرئيسية إلا للضرورة.',
        },
        {
          id: 'to-hand',
          from: ['BD'],
          en: 'Keep cash, your CPR identity card, medicines, dry food and a charger within reach.',
          ar: 'أبقِ في متناولك نقودًا وبطاقة الهوية والأدوية وطعامًا جافًا وشاحنًا.',
        },
      ],
    },
  ],
};

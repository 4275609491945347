import type {Guide} from './types';

export const blackout: Guide = {
  id: 'blackout',
  title: {en: 'Blackout survival', ar: 'انقطاع الكهرباء'},
  summary: {
    en: 'Fumes, light and staying cool',
    ar: 'الأدخنة والإضاءة واتقاء الحر',
  },
  sections: [
    {
      title: {en: 'When the power goes', ar: 'عند الانقطاع'},
      steps: [
        {
          id: 'fumes',
          from: ['AYR'],
          en: 'Never run a generator, camp stove or charcoal indoors. Keep them outside, at least 6 metres from windows.',
          ar: 'لا تشغّل مولّدًا أو موقد رحلات أو فحمًا في الداخل أبدًا. أبقِها في الخارج، على بعد 6 أمتار على الأقل من النوافذ.',
        },
        {
          id: 'car',
          from: ['AYR'],
          en: 'Never run a car in a garage or beside the house to charge a phone.',
          ar: 'لا تشغّل السيارة في المرآب أو بجانب البيت لشحن الهاتف أبدًا.',
        },
        {
          id: 'torch',
          from: ['AYR'],
          en: 'Use a torch, not candles.',
          ar: 'استخدم مصباحًا يدويًا، لا الشموع.',
        },
        {
          id: 'unplug',
          from: ['AYR'],
          en: 'Unplug appliances, so that a surge cannot damage them.',
          ar: 'افصل الأجهزة كي لا يتلفها ارتفاع التيار المفاجئ.',
        },
        {
          id: 'fridge',
          from: ['TULSA'],
          en: 'Keep the fridge and freezer shut. “Water and food safety” says how long food lasts.',
          ar: 'أبقِ الثلاجة والمجمّد مغلقين. في «سلامة الماء والغذاء» مدة بقاء الطعام.',
        },
      ],
    },
    {
      title: {en: 'In the heat', ar: 'في الحر'},
      steps: [
        {
          id: 'heat-stroke',
          from: ['AYR'],
          en: 'Someone very hot, dizzy or confused may have heat stroke. Call 999, cool them and give nothing to drink.',
          ar: 'من ارتفعت حرارته كثيرًا أو أصابه دوار أو تشوّش قد يكون مصابًا بضربة شمس. اتصل بـ 999 وبرّده ولا تعطه أي شراب.',
        },
        {
          id: 'children',
          from: ['GHHIN'],
          en: 'Never leave a child in a car. Never cover a pram with dry cloth.',
          ar: 'لا تترك طفلًا في السيارة أبدًا. لا تغطِّ عربة الرضيع بقماش جاف.',
        },
        {
          id: 'drink',
          from: ['GHHIN'],
          en: 'Drink a cup of water every hour, and at least 2 to 3 litres a day. Keep your skin wet.',
          ar: 'اشرب كوب ماء كل ساعة، وما لا يقل عن 2 إلى 3 لترات في اليوم. أبقِ جلدك مبللًا.',
        },
        {
          id: 'fans',
          from: ['GHHIN', 'LANCET'],
          en: 'Use a fan only below 40 °C. In hotter air it heats you up. Humidity and age change this limit, and older advice puts it at 35 °C.',
          ar: 'لا تستخدم المروحة إلا تحت 40 درجة مئوية، ففي الهواء الأشد حرًّا تسخّن جسمك. يتغيّر هذا الحد مع الرطوبة والعمر، وتضعه إرشادات أقدم عند 35 درجة مئوية.',
        },
        {
          id: 'cool-place',
          from: ['GHHIN'],
          en: 'Cover the windows by day. Spend 2 to 3 hours a day somewhere cool.',
          ar: 'غطِّ النوافذ نهارًا. اقضِ من 2 إلى 3 ساعات يوميًا في مكان بارد.',
        },
        {
          id: 'neighbours',
          from: ['GHHIN', 'AYR'],
          en: 'Check on young children, people over 65, and anyone with heart, lung or kidney disease.',
          ar: 'اطمئن على الأطفال الصغار، ومن تجاوزوا 65 عامًا، ومرضى القلب أو الرئة أو الكلى.',
        },
      ],
    },
  ],
};

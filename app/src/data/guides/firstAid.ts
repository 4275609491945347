import type {Guide} from './types';

export const firstAid: Guide = {
  id: 'first-aid',
  title: {en: 'First aid', ar: 'الإسعافات الأولية'},
  summary: {
    en: 'Breathing, bleeding, choking, burns',
    ar: 'التنفس، النزيف، الاختناق، الحروق',
  },
  hasSeparateCases: true,
  sections: [
    {
      title: {en: 'Not breathing', ar: 'توقف التنفس'},
      steps: [
        {
          id: 'cpr-check',
          from: ['SJA'],
          en: 'Make sure you are safe. Check for a response. Open the airway and watch for normal breathing for up to 10 seconds. Gasps are not normal breathing.',
          ar: 'تأكد أنك في أمان. تحقق من استجابة المصاب. افتح مجرى الهواء وراقب التنفس الطبيعي 10 ثوانٍ على الأكثر. الشهقات المتقطعة ليست تنفسًا طبيعيًا.',
        },
        {
          id: 'cpr-call',
          from: ['RCUK', 'SJA'],
          en: 'No response and no normal breathing? Call 999 on speaker. Send someone for a defibrillator.',
          ar: 'لا يستجيب ولا يتنفس طبيعيًا؟ اتصل بـ 999 وشغّل مكبّر الصوت. أرسل من يحضر جهاز مزيل الرجفان.',
        },
        {
          id: 'cpr-press',
          from: ['YAS'],
          en: 'Push on the centre of the chest, 5 to 6 cm deep, 100 to 120 times a minute. Let the chest come all the way up each time.',
          ar: 'اضغط على منتصف الصدر بعمق 5 إلى 6 سم، من 100 إلى 120 مرة في الدقيقة. دع الصدر يرتفع تمامًا بعد كل ضغطة.',
        },
        {
          id: 'cpr-child',
          from: ['RCUK-FAQ', 'EXAM'],
          en: 'For a child, push about 5 cm deep. For a baby, about 4 cm. These same steps are far better than doing nothing.',
          ar: 'للطفل اضغط بعمق 5 سم تقريبًا، وللرضيع 4 سم تقريبًا. هذه الخطوات نفسها أفضل بكثير من ألا تفعل شيئًا.',
        },
        {
          id: 'cpr-breaths',
          from: ['RCUK-FAQ', 'EMS'],
          en: 'After every 30 pushes, give 2 breaths of about a second each. If you cannot give breaths, just keep pushing.',
          ar: 'بعد كل 30 ضغطة أعطِ نفَسين (2)، كل نفَس نحو ثانية. إن لم تستطع إعطاء الأنفاس فواصل الضغط فقط.',
        },
        {
          id: 'cpr-defibrillator',
          from: ['RCUK-FAQ', 'EMS'],
          en: 'When a defibrillator comes, switch it on at once and do what it says.',
          ar: 'حين يصل مزيل الرجفان شغّله فورًا واتبع تعليماته.',
        },
        {
          id: 'cpr-continue',
          from: ['YAS'],
          en: 'Keep going until help takes over, the person revives or you have no strength left.',
          ar: 'واصل حتى يتولى المسعفون الأمر أو يفيق المصاب أو تنفد قوتك.',
        },
      ],
    },
    {
      title: {en: 'Heavy bleeding', ar: 'نزيف شديد'},
      steps: [
        {
          id: 'bleed-press',
          from: ['CERT'],
          en: 'Find the wound. If nothing is stuck in it, press on it hard, through a cloth or glove if you have one. Do not let go until help takes over.',
          ar: 'حدّد مكان الجرح. إن لم يكن فيه جسم مغروس فاضغط عليه بقوة، بقماش أو قفاز إن وُجد. لا ترفع يدك حتى يتولى المسعفون الأمر.',
        },
        {
          id: 'bleed-object',
          from: ['CERT'],
          en: 'Something stuck in the wound? Leave it in. Pad around it and do not press on it.',
          ar: 'في الجرح جسم مغروس؟ اتركه مكانه. ضع الضماد حوله ولا تضغط عليه.',
        },
        {
          id: 'bleed-call',
          from: ['CERT'],
          en: 'Blood that spurts, pools or soaks clothes, or a severed limb, puts life at risk. Call 999.',
          ar: 'إن كان الدم يندفع أو يتجمع أو يغمر الملابس، أو بُتر طرف، فالحياة في خطر. اتصل بـ 999.',
        },
        {
          id: 'bleed-tourniquet',
          from: ['CERT'],
          en: 'Arm or leg still bleeding? Put a tourniquet as high on the limb as you can. Tighten it until the bleeding stops. It will hurt. A home-made one often fails and is a last resort.',
          ar: 'ما زالت الذراع أو الساق تنزف؟ ضع رباطًا ضاغطًا (عاصبة) في أعلى الطرف قدر الإمكان، وشدّه حتى يتوقف النزيف. سيكون مؤلمًا. الرباط المرتجل كثيرًا ما يفشل، وهو الحل الأخير.',
        },
        {
          id: 'bleed-leave-on',
          from: ['CERT', 'LSFA'],
          en: 'Never loosen the tourniquet. Add another if bleeding goes on. Note the time for the medics.',
          ar: 'لا تُرخِ الرباط أبدًا. أضف رباطًا آخر إن استمر النزيف. سجّل الوقت للمسعفين.',
        },
        {
          id: 'bleed-shock',
          from: ['CERT'],
          en: 'Fast, shallow breaths and not following simple instructions can mean shock. Be gentle. Keep them neither hot nor cold, and shield them from hot or cold ground.',
          ar: 'التنفس السريع السطحي وعدم اتباع التعليمات البسيطة قد يعنيان صدمة. تعامل معه برفق، وحافظ على حرارة جسمه طبيعية، واعزله عن الأرض الحارة أو الباردة.',
        },
      ],
    },
    {
      title: {en: 'Choking', ar: 'الاختناق'},
      steps: [
        {
          id: 'choke-cough',
          from: ['CHOKE'],
          en: 'Tell an adult who is choking to cough. For a baby, go to “Baby choking”.',
          ar: 'اطلب من البالغ المختنق أن يسعل. للرضيع انتقل إلى «اختناق رضيع».',
        },
        {
          id: 'choke-back',
          from: ['CHOKE'],
          en: 'Still choking? Give up to 5 blows on the back.',
          ar: 'ما زال مختنقًا؟ اضربه على ظهره حتى 5 ضربات.',
        },
        {
          id: 'choke-thrusts',
          from: ['CHOKE', 'PRIMA'],
          en: 'Then give up to 5 thrusts to the abdomen. For a pregnant woman, thrust on the chest instead.',
          ar: 'ثم اضغط على بطنه حتى 5 ضغطات. للمرأة الحامل اضغط على الصدر بدل البطن.',
        },
        {
          id: 'choke-call',
          from: ['CHOKE', 'RCUK'],
          en: 'Still choking? Call 999 and repeat the blows and thrusts. If they stop responding and breathing, go to “Not breathing”.',
          ar: 'ما زال مختنقًا؟ اتصل بـ 999 وكرّر الضربات والضغطات. إن توقف عن الاستجابة والتنفس فانتقل إلى «توقف التنفس».',
        },
        {
          id: 'choke-check',
          from: ['CHOKE'],
          en: 'Anyone who had thrusts to the abdomen must see a doctor afterwards.',
          ar: 'كل من ضُغط على بطنه يحتاج إلى فحص طبي بعد ذلك.',
        },
      ],
    },
    {
      title: {en: 'Baby choking', ar: 'اختناق رضيع'},
      steps: [
        {
          id: 'baby-back',
          from: ['SJA-BABY'],
          en: 'Under a year old: lay the baby face down on your thigh and support the head. Give up to 5 blows on the back.',
          ar: 'لمن هو دون السنة: ضع الرضيع على فخذك ووجهه إلى الأسفل واسند رأسه. اضربه على ظهره حتى 5 ضربات.',
        },
        {
          id: 'baby-chest',
          from: ['SJA-BABY', 'PRIMA'],
          en: 'Still choking? Turn the baby face up. Give up to 5 thrusts to the chest, never the abdomen.',
          ar: 'ما زال مختنقًا؟ اقلبه ووجهه إلى الأعلى. اضغط على صدره حتى 5 ضغطات، ولا تضغط على بطنه أبدًا.',
        },
        {
          id: 'baby-call',
          from: ['SJA-BABY'],
          en: 'Still choking? Call 999 and repeat. If the baby stops responding and breathing, go to “Not breathing”.',
          ar: 'ما زال مختنقًا؟ اتصل بـ 999 وكرّر. إن توقف عن الاستجابة والتنفس فانتقل إلى «توقف التنفس».',
        },
      ],
    },
    {
      title: {en: 'Unconscious but breathing', ar: 'فاقد الوعي ويتنفس'},
      steps: [
        {
          id: 'side-roll',
          from: ['CERT', 'RCUK'],
          en: 'No response, but breathing normally? Roll them onto their side. Support the head and neck as you do.',
          ar: 'لا يستجيب لكنه يتنفس طبيعيًا؟ اقلبه على جنبه وأنت تسند رأسه ورقبته.',
        },
        {
          id: 'side-airway',
          from: ['CERT', 'RCUK'],
          en: 'Lift the chin, point the mouth down and bend the legs a little. Call 999.',
          ar: 'ارفع ذقنه، ووجّه فمه إلى الأسفل، واثنِ ساقيه قليلًا. اتصل بـ 999.',
        },
      ],
    },
    {
      title: {en: 'Heat stroke', ar: 'ضربة الشمس'},
      steps: [
        {
          id: 'heat-call',
          from: ['AYR'],
          en: 'Very high temperature, hot red skin, a fast strong pulse, dizzy or confused? Call 999.',
          ar: 'حرارة مرتفعة جدًا، وجلد أحمر ساخن، ونبض سريع قوي، ودوار أو تشوّش؟ اتصل بـ 999.',
        },
        {
          id: 'heat-cool',
          from: ['AYR'],
          en: 'Move them somewhere cool and take off their clothes. Cool them with a bath, wet sheets or ice packs.',
          ar: 'انقله إلى مكان بارد وانزع ملابسه. برّده بحمّام ماء أو ملاءات مبللة أو أكياس ثلج.',
        },
        {
          id: 'heat-no-drink',
          from: ['AYR'],
          en: 'Give them nothing to drink.',
          ar: 'لا تعطه أي شراب.',
        },
      ],
    },
    {
      title: {en: 'Burns', ar: 'الحروق'},
      steps: [
        {
          id: 'burn-stop',
          from: ['NBT'],
          en: 'Stop the burning. Take off clothes and jewellery near the burn, unless they are stuck to it.',
          ar: 'أوقف مصدر الحرق. انزع الملابس والحلي القريبة منه، إلا ما التصق به.',
        },
        {
          id: 'burn-cool',
          from: ['NBT', 'BURN'],
          en: 'Cool the burn under running water for 20 minutes. Keep the rest of the body warm.',
          ar: 'برّد الحرق تحت ماء جارٍ 20 دقيقة. أبقِ بقية الجسم دافئًا.',
        },
        {
          id: 'burn-nothing-on',
          from: ['NBT'],
          en: 'No ice, butter or cream. Do not burst blisters.',
          ar: 'لا تضع ثلجًا ولا زبدة ولا كريمًا. لا تفقأ الفقاعات.',
        },
        {
          id: 'burn-cover',
          from: ['NBT'],
          en: 'Lay cling film on top. Never wrap it round a limb or put it on the face.',
          ar: 'ضع فوقه غلاف الطعام البلاستيكي. لا تلفّه حول طرف ولا تضعه على الوجه.',
        },
        {
          id: 'burn-hospital',
          from: ['BURN'],
          en: 'Go to hospital if the burn is bigger than their hand, is white or charred, or is on the face.',
          ar: 'اذهب إلى المستشفى إن كان الحرق أكبر من يد المصاب، أو أبيض أو متفحمًا، أو في الوجه.',
        },
      ],
    },
  ],
};

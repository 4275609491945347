import type {Guide} from './types';

export const reunion: Guide = {
  id: 'reunion',
  title: {en: 'Family reunion plan', ar: 'خطة لمّ شمل الأسرة'},
  summary: {
    en: 'Find each other if you are separated',
    ar: 'كيف تلتقون إن تفرّقتم',
  },
  sections: [
    {
      title: {en: 'If you are separated', ar: 'إن تفرّقتم'},
      steps: [
        {
          id: 'tell-contact',
          from: ['AYR'],
          en: 'Tell your family’s agreed contact where you are. Ask them for news of the others.',
          ar: 'أخبر الشخص الذي اتفقت عليه الأسرة بمكانك، واسأله عن أخبار الباقين.',
        },
        {
          id: 'leaving',
          from: ['AYR'],
          en: 'If you must leave home, tell that contact and leave a note. Take your supplies and go in a single car.',
          ar: 'إن اضطررت إلى ترك البيت فأخبر ذلك الشخص واترك ملاحظة. خذ مستلزماتك واذهبوا في سيارة واحدة.',
        },
        {
          id: 'tracing',
          from: ['ICRC'],
          en: 'Cannot find someone? The Red Crescent and Red Cross trace relatives separated by conflict or disaster.',
          ar: 'لم تعثر على أحدهم؟ الهلال الأحمر والصليب الأحمر يبحثان عن الأقارب الذين فرّقهم نزاع أو كارثة.',
        },
      ],
    },
    {
      title: {en: 'Plan now', ar: 'خطّطوا الآن'},
      steps: [
        {
          id: 'meeting-places',
          from: ['AYR'],
          en: 'Agree where to meet: a place in your neighbourhood, and another further away. Everyone must be able to get there.',
          ar: 'اتفقوا على مكان للّقاء في حيّكم، وآخر أبعد منه. يجب أن يستطيع الجميع الوصول إليهما.',
        },
        {
          id: 'choose-contact',
          from: ['AYR'],
          en: 'Choose someone outside your area, or abroad, to pass on news. Have two ways to reach them.',
          ar: 'اختاروا شخصًا خارج منطقتكم أو خارج البلاد لينقل الأخبار بينكم. احتفظوا بطريقتين للوصول إليه.',
        },
        {
          id: 'list',
          from: ['AYR'],
          en: 'Write down everyone’s numbers, with schools and doctors. Give each person a copy and put another up at home.',
          ar: 'اكتبوا أرقام الجميع، ومعها المدارس والأطباء. ليحمل كل فرد نسخة، وعلّقوا نسخة في البيت.',
        },
        {
          id: 'schools',
          from: ['AYR'],
          en: 'Ask each school how it shelters or evacuates children, reaches parents and hands children back.',
          ar: 'اسألوا كل مدرسة كيف تحمي الأطفال أو تخليهم، وكيف تتصل بالأهل وتسلّمهم أبناءهم.',
        },
        {
          id: 'fuel',
          from: ['AYR'],
          en: 'Keep the car’s tank at least half full.',
          ar: 'أبقوا خزان السيارة ممتلئًا إلى نصفه على الأقل.',
        },
        {
          id: 'practise',
          from: ['AYR'],
          en: 'Practise the plan together.',
          ar: 'تدرّبوا على الخطة معًا.',
        },
      ],
    },
  ],
};

export const notifications = {
  channels: {
    alerts: 'نداءات الطوارئ',
    breaking: 'الأخبار العاجلة',
    reminders: 'تذكير تسجيل الحالة',
    notices: 'الأصدقاء والأخبار',
    quiet: 'أثناء نومك',
    timer: 'مؤقت شاشة القفل',
    connection: 'الاتصال في الخلفية',
  },
  notifications: {
    lead: {title: 'حان وقت تسجيل حالتك', body: 'موعد تسجيلك القادم {{time}}.'},
    due: {
      title: 'سجّل حالتك الآن',
      body: 'كان موعد تسجيلك {{time}}. طمئن أصدقاءك عليك.',
    },
    alert: 'نداء طوارئ من {{name}}',
    alertEnded: 'نداء طوارئ من {{name}}، وقد انتهى',
    overdue: {
      title: 'فات موعد تسجيل {{name}}',
      body: 'انتهى المؤقت ولم يصل تسجيل جديد.',
    },
    all_clear: {title: 'اطمئن على {{name}}', body: 'وصل تسجيل جديد.'},
    nudge: {
      title: 'طلب اطمئنان من {{name}}',
      body: 'اضغط لتخبر أصدقاءك أنك بأمان.',
    },
    friend_joined: {
      title: 'صديق جديد عبر رمزك: {{name}}',
      body: 'يرى كل منكما الآن حالة الآخر.',
    },
    connection: {
      title: 'جاهز لاستقبال النداءات',
      body: 'تصلك نداءات أصدقائك ما دام الهاتف متصلًا.',
    },
    signedOut: {
      title: 'تم تسجيل خروجك',
      body: 'سجّل الدخول من جديد لتصلك النداءات والتذكيرات.',
    },
    test: {title: 'تذكير تجريبي', body: 'التذكيرات تصل إلى هذا الهاتف.'},
  },
  lockScreen: {
    unsent: '{{status}} · لم يُرسل بعد',
    detail: 'سجّل حالتك قبل {{time}}',
    expired: 'كان موعد التسجيل {{time}}',
    paused: 'موعد التسجيل {{time}}',
  },
};

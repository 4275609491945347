export type GuideSource = {
  name: string;
  url: string;
  /** The press or a lesser site, rather than an authority or first-aid body. */
  isSecondary?: boolean;
};

export const GUIDE_SOURCES = {
  AYR: {
    name: 'FEMA, Are You Ready? (2020)',
    url: 'https://github.com/heyronith/DisasterOps/blob/16096345b1d9cab9d23b6618404b98cbd766684d/Data/processed/ready_gov_are-you-ready-guide.json',
  },
  CERT: {
    name: 'FEMA, CERT Basic Training (2019)',
    url: 'https://github.com/heyronith/DisasterOps/blob/16096345b1d9cab9d23b6618404b98cbd766684d/Data/processed/cert_basic_training_manual.json',
  },
  RCUK: {
    name: 'Resuscitation Council UK (2021)',
    url: 'https://www.resus.org.uk/library/2021-resuscitation-guidelines/adult-basic-life-support-guidelines',
  },
  'RCUK-FAQ': {
    name: 'Resuscitation Council UK, CPR questions',
    url: 'https://www.resus.org.uk/faqs/faqs-cpr/',
  },
  SJA: {
    name: 'St John Ambulance',
    url: 'https://www.sja.org.uk/get-advice/first-aid-advice/unresponsive-casualty/how-to-do-cpr-on-an-adult/',
  },
  'SJA-BABY': {
    name: 'St John Ambulance, in the Surrey Comet',
    url: 'http://www.surreycomet.co.uk/news/yournews/15140974.St_John_Ambulance_first_aid_tips/',
  },
  YAS: {
    name: 'Yorkshire Ambulance Service (NHS)',
    url: 'https://restartaheart.yas.nhs.uk/about/how-do-i-perform-cpr/',
  },
  EMS: {
    name: 'Richland County EMS',
    url: 'https://ems.co.richland.wi.us/training/basic-adult-cpr/',
  },
  EXAM: {
    name: 'open-exam-prep.com',
    url: 'https://open-exam-prep.com/exams/nremt/cardiology-resuscitation/cpr-aed',
    isSecondary: true,
  },
  LSFA: {
    name: 'lifesavingfirstaid.com.au',
    url: 'https://lifesavingfirstaid.com.au/blog/bleeding-blood-loss-and-shock/blood-loss_04/',
    isSecondary: true,
  },
  NBT: {
    name: 'North Bristol NHS Trust',
    url: 'https://www.nbt.nhs.uk/our-services/a-z-services/burns/first-aid-burns',
  },
  BURN: {
    name: 'iftrouble.com',
    url: 'https://iftrouble.com/firstaid/Burns-and-scalds',
    isSecondary: true,
  },
  CHOKE: {
    name: 'positivesafetytraining.co.uk',
    url: 'https://www.positivesafetytraining.co.uk/faq-safety-tips/first-aid-tips/choking-adults/',
    isSecondary: true,
  },
  PRIMA: {
    name: 'Prima (2017)',
    url: 'http://www.pressreader.com/uk/prima-uk/20171001/283072709405451',
    isSecondary: true,
  },
  AA: {
    name: 'Bahrain Interior Ministry, via Anadolu Agency',
    url: 'https://www.aa.com.tr/en/middle-east/bahrain-urges-residents-to-head-to-nearest-safe-place-after-sirens-sound/3865956',
  },
  USEMB: {
    name: 'US Embassy Manama, via MENAFN',
    url: 'https://menafn.com/1110809045/US-Embassy-in-Bahrain-Keeps-Doors-Shut-Amid-Rising-Regional-Conflict',
  },
  R360: {
    name: '360.ru',
    url: 'https://360.ru/news/mir/ssha-zakryli-posolstvo-v-bahrejne/',
    isSecondary: true,
  },
  GN: {
    name: 'Bahrain Defence Force, via Gulf News',
    url: 'https://gulfnews.com/world/gulf/bahrain/bahrain-intercepts-95-missiles-164-drones-from-iranian-attacks-1.500467457',
  },
  TA: {
    name: 'Bahrain police, via TradeArabia (2012)',
    url: 'https://www.tradearabia.com/news/MISC_221577.html',
  },
  AZ: {
    name: 'News.Az',
    url: 'https://news.az/news/air-raid-sirens-sound-across-bahrain-video',
    isSecondary: true,
  },
  BD: {
    name: 'Embassy of Bangladesh, via Ajker Patrika',
    url: 'https://www.ajkerpatrika.com/amp/national/ajpelsagkpa72',
  },
  'READY-X': {
    name: 'Ready.gov, explosions (2009)',
    url: 'https://webarchive.library.unt.edu/eot2008/20090507181232/http://www.ready.gov/america/beinformed/explosions.html',
  },
  'READY-C': {
    name: 'Ready.gov, chemical attack (2013)',
    url: 'http://www.ready.gov/faq-details/If-not-at-home-during-chemical-attack-1370032122410',
  },
  OEHHA: {
    name: 'California OEHHA',
    url: 'http://www.oehha.ca.gov/public_info/emergency/emergency.html',
  },
  'CDC-SIP': {
    name: 'CDC, sheltering in place (2006)',
    url: 'https://stacks.cdc.gov/view/cdc/56243',
  },
  DENTON: {
    name: 'Denton County',
    url: 'https://www.dentoncounty.gov/1779/After-an-Incident',
  },
  'GAS-BH': {
    name: 'Bahrain Civil Defence, via Gulf Daily News',
    url: 'https://daijiworld.com/news/newsDisplay?newsID=94509',
  },
  'GAS-KW': {
    name: 'Kuwait fire service, via Kuwait Times',
    url: 'https://kuwaittimes.com/kfsd-sends-instructions-to-avoid-gas-leaks/',
  },
  'CDC-W': {
    name: 'CDC, making water safe',
    url: 'http://med.iiab.me/modules/en-cdc/www.cdc.gov/healthywater/emergency/drinking/making-water-safe.html',
  },
  EPA: {
    name: 'US EPA',
    url: 'https://nepis.epa.gov/Exe/ZyPURL.cgi?Dockey=P100SP1S.txt',
  },
  SAC: {
    name: 'Sacramento County',
    url: 'https://sacramentoready.saccounty.gov/AreYouPrepared/Pages/WaterTreatment.aspx',
  },
  TULSA: {
    name: 'Tulsa Health Department',
    url: 'https://tulsa-health.org/?p=24174',
  },
  HOUSTON: {
    name: 'Houston Health Department',
    url: 'https://www.houstonhealth.org/no-power-after-storm-keep-your-food-safe',
  },
  GHHIN: {
    name: 'Global Heat Health Information Network',
    url: 'https://ghhin.org/keep-cool/',
  },
  LANCET: {
    name: 'Lancet Planetary Health (2021)',
    url: 'https://www.thelancet.com/journals/lanplh/article/PIIS2542-5196(21)00136-4/fulltext',
  },
  SIG: {
    name: '72horas.pt',
    url: 'https://72horas.pt/en/emergency-signals',
    isSecondary: true,
  },
  MTN: {
    name: 'liquisearch.com',
    url: 'http://www.liquisearch.com/distress_signal/mountain_distress_signals',
    isSecondary: true,
  },
  SEA: {
    name: 'handwiki.org',
    url: 'https://handwiki.org/wiki/index.php?oldid=3363186&title=Distress_signal',
    isSecondary: true,
  },
  ICRC: {
    name: 'ICRC',
    url: 'https://blogs.icrc.org/ir/en/icrc-in-iran/restoring-family-links/',
  },
  IFRC: {
    name: 'Global First Aid Reference Centre',
    url: 'https://www.globalfirstaidcentre.org/psychological-first-aid/',
  },
  'IFRC-INTRO': {
    name: 'IFRC, psychological first aid',
    url: 'https://www.scribd.com/document/430294811/PFA-Intro-Low',
  },
  LLL: {
    name: 'mdw.ac.at, after the Canadian Red Cross',
    url: 'https://mdw.ac.at/KunstUndGesundheit/krise/erstehilfe/look-listen-link',
    isSecondary: true,
  },
  PAHO: {
    name: 'PAHO',
    url: 'https://www.paho.org/disasters/newsletter/index.php?option=com_content&view=article&id=489:psychological-first-aid-in-humanitarian-settings&catid=228&Itemid=299&lang=en',
  },
} satisfies Record<string, GuideSource>;

export type GuideSourceId = keyof typeof GUIDE_SOURCES;

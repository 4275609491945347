import {foldForSearch} from './search';

test.each([
  ['  MANAMA ', 'manama'],
  ['São Paulo', 'sao paulo'],
  ['İzmir', 'izmir'],
  ['Diyarbakır', 'diyarbakir'],
  ['A’ali', "a'ali"],
  ['Al-Hidd', 'hidd'],
  ['Ar Riffa', 'riffa'],
  ['Ash Shamal', 'shamal'],
  ['المنامة', 'منامه'],
  ['الإسكندرية', 'اسكندرية'],
  ['أمواج', 'امواج'],
  ['عَمَّان', 'عمان'],
  ['مؤمن', 'مومن'],
  ['عيسى', 'عیسی'],
  ['سـترة', 'سترة'],
  ['\u200fنور٢', 'نور2'],
])('%s is found by %s', (name, typed) => {
  expect(foldForSearch(name)).toBe(foldForSearch(typed));
});

test.each([
  ['Ali', 'ali'],
  ['Alexandria', 'alexandria'],
  ['Al', 'al'],
  ['Ahmed Al Khalifa', 'ahmed al khalifa'],
])('%s has no article to drop', (name, folded) => {
  expect(foldForSearch(name)).toBe(folded);
});

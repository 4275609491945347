import {expect, test} from 'vitest';

import {findTextProblem, foldFriendCode, parsePhone} from './index.ts';

test.each([
  ' k7m-2oi ',
  'K7M 201',
  'k٧m٢٠١',
  'K۷M–۲OI',
  '\u200fK7M\u200e2OI\u2069',
  'Ｋ７Ｍ２ＯＩ',
])('the code typed as %j is K7M2OI', typed => {
  expect(foldFriendCode(typed)).toBe('K7M2OI');
});

// 7700 900xxx is a range that the United Kingdom reserves for fiction.
test.each([
  ['3000 0000', '+97330000000'],
  ['٣٠٠٠٠٠٠٠', '+97330000000'],
  ['00973-3000-0000', '+97330000000'],
  ['973 3000 0000', '+97330000000'],
  ['\u202a+973 3000 0000\u202c', '+97330000000'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['07700 900123', null],
  ['3000', null],
  ['call 3000 0000', null],
])('the phone number %j is %j', (typed, number) => {
  expect(parsePhone(typed)).toBe(number);
});

test.each([
  ['😀😀😀', null],
  ['  abc  ', null],
  ['abcd', 'too_long'],
  [' \u200f ', 'empty'],
  ['a\0', 'bad_character'],
  ['a\nb', 'bad_character'],
  ['a\ud83d', 'bad_character'],
])('%j as text of up to 3 characters has the problem %j', (text, problem) => {
  expect(findTextProblem(text, {max: 3})).toBe(problem);
});

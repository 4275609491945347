import {z} from 'zod';

const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// eslint-disable-next-line no-control-regex -- these are what it refuses
const CONTROL = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/;
// With the u flag a surrogate matches only when it is not half of a pair.
const LONE_SURROGATE = /[\ud800-\udfff]/u;
const LINE_BREAK = /[\r\n\u2028\u2029]/;

/** Drops direction marks and zero-width characters, which pasting brings along. */
export const stripInvisible = (text: string): string =>
  text.replace(INVISIBLE, '');

/** Arabic-Indic (U+0660) and Persian (U+06F0) digits become 0 to 9. */
export const toLatinDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
    String(digit.charCodeAt(0) % 16),
  );

export const textLength = (text: string): number => [...text.trim()].length;

export type TextRule = {max: number; optional?: boolean; multiline?: boolean};
export type TextProblem = 'empty' | 'too_long' | 'bad_character';

export const findTextProblem = (
  text: string,
  {max, optional, multiline}: TextRule,
): TextProblem | null => {
  if (textLength(text) > max) return 'too_long';
  if (CONTROL.test(text) || LONE_SURROGATE.test(text)) return 'bad_character';
  if (!multiline && LINE_BREAK.test(text.trim())) return 'bad_character';
  if (!optional && !stripInvisible(text).trim()) return 'empty';
  return null;
};

/** Trimmed user text. An issue carries its `TextProblem` in `params.problem`. */
export const userText = (rule: TextRule): z.ZodString =>
  z
    .string()
    .trim()
    .superRefine((text, context) => {
      const problem = findTextProblem(text, rule);
      if (!problem) return;
      const message = {
        empty: 'must not be empty',
        too_long: `must be at most ${rule.max} characters`,
        bad_character: 'must not hold a control character such as NUL',
      }[problem];
      context.addIssue({code: 'custom', message, params: {problem}});
    });

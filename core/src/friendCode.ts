import {stripInvisible, toLatinDigits} from './text.ts';

export const FRIEND_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';

/** Turns a code as typed or pasted into the form it was issued in. */
export const foldFriendCode = (typed: string): string =>
  toLatinDigits(stripInvisible(typed).normalize('NFKC'))
    .replace(/[\s\-_\u0640\u2010-\u2015\u2212]/g, '')
    .toUpperCase()
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');

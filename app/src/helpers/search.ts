import {stripInvisible, toLatinDigits} from '@safety/core';

// Accents, Arabic vowel signs, hamza, the stretching stroke and apostrophes.
const IGNORED = /[\u0300-\u036f\u064b-\u065f\u0670]|[\u0621\u0640'`‘’ʻʼʾʿ]/g;
const SEPARATORS = /[\s\-‐–—_.,،()/]+/g;
// "Al Hidd", "El Obeid", "Ar Rifa" and "الحد".
const ARTICLE = /^(?:[ae]l |a([dnrstz]h?) (?=\1)|ال ?)/;

const SAME_LETTER: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
};
const VARIANTS = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');

/**
 * Drops what people type differently: case, accents, hamza forms, punctuation
 * and a leading "Al". Fold both sides, then compare.
 */
export const foldForSearch = (text: string): string =>
  toLatinDigits(stripInvisible(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANTS, letter => SAME_LETTER[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim()
    .replace(ARTICLE, '');

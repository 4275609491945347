import {toLatinDigits} from '@safety/core';

import {GUIDES, GUIDES_BY_ID, sourcesOf, stepsOf} from '.';

const UNITS = {
  seconds: /^(seconds?|ثوانٍ|ثانية)/,
  minutes: /^(minutes?|دقيقة|دقائق)/,
  hours: /^(hours?|ساعة|ساعات|ساعتين)/,
  days: /^(days|أيام|يومًا)/,
  centimetres: /^(cm|سم)/,
  metres: /^(metres?|متر|أمتار)/,
  litres: /^(litres?|لتر)/,
  degrees: /^(°C|درج)/,
  percent: /^%/,
};

/** Each figure with its unit, in order. Arabic gives 1 and 2 as "word (figure)". */
const figuresOf = text =>
  [
    ...toLatinDigits(text)
      .replace(/(\S+)(?: واحدة)? \((\d)\)/g, '$2 $1')
      .matchAll(/(\d+(?:\.\d+)?)(?= ?(.*))/g),
  ].map(([, figure, rest]) => [
    figure,
    Object.keys(UNITS).find(unit => UNITS[unit].test(rest)),
  ]);

test('there are eight guides', () => {
  expect(Object.keys(GUIDES_BY_ID)).toHaveLength(8);
});

test('figures are told apart by value, order and unit', () => {
  const english = figuresOf('5 to 6 cm for 2 hours');
  expect(figuresOf('5 إلى 6 سم ساعتين (2)')).toEqual(english);
  expect(figuresOf('5 إلى 7 سم ساعتين (2)')).not.toEqual(english);
  expect(figuresOf('6 إلى 5 سم ساعتين (2)')).not.toEqual(english);
  expect(figuresOf('5 إلى 6 أمتار ساعتين (2)')).not.toEqual(english);
});

describe.each(GUIDES)('$id', guide => {
  const steps = stepsOf(guide);

  test('both versions of every step hold the same figures', () => {
    const figuresIn = language =>
      Object.fromEntries(
        steps.map(step => [step.id, figuresOf(step[language])]),
      );
    expect(figuresIn('ar')).toEqual(figuresIn('en'));
  });

  test('no two steps share an id, and so a tick', () => {
    expect(new Set(steps.map(step => step.id)).size).toBe(steps.length);
  });

  test('every step names a source', () => {
    expect(steps.filter(step => step.from.length === 0)).toEqual([]);
    expect(sourcesOf([guide])).not.toContain(undefined);
  });
});

test('the blast and gas guides each warn that the other is opposite', () => {
  for (const {caution} of [GUIDES_BY_ID.shelter, GUIDES_BY_ID.chemical]) {
    expect(caution.en).toMatch(/blast, go low/);
    expect(caution.en).toMatch(/gas outside.*go high/);
  }
  expect(GUIDES_BY_ID.chemical.caution.en).toMatch(
    /Cooking gas is the opposite/,
  );
});

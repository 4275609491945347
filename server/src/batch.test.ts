import {setImmediate} from 'node:timers/promises';
import {expect, it} from 'vitest';

import {batched} from './batch.ts';

it('gives calls made during a run to the next run, each with its own result', async () => {
  const runs = [];
  let late;
  const double = batched(async numbers => {
    runs.push(numbers);
    late ??= Promise.all([double(3), double(4)]);
    await setImmediate();
    return numbers.map(number => number * 2);
  });
  expect(await Promise.all([double(1), double(2)])).toEqual([2, 4]);
  expect(await late).toEqual([6, 8]);
  expect(runs).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

it('fails every call of a failed run, and carries on', async () => {
  const echo = batched(async words => {
    if (words.includes('bad')) throw new Error('refused');
    return words;
  });
  const outcomes = await Promise.allSettled([echo('good'), echo('bad')]);
  expect(outcomes.map(({status}) => status)).toEqual(['rejected', 'rejected']);
  expect(await echo('good')).toBe('good');
});

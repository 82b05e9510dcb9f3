import { setImmediate as tick } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { inTurn } from '../../core/turns';

test('helpers work one at a time, the most urgent first, and one that lingers leaves before another starts', async () => {
  const log = [];
  const dismiss = async () => void log.push(await tick('dismissed'));
  const task = (name) => async () => {
    log.push(name);
    log.push(await tick(`${name} done`));
    if (name === 'photo 1') throw new Error('A failure passes the turn on');
  };
  await Promise.allSettled([
    inTurn('slow', task('photo 1')),
    inTurn('unhurried', task('check')),
    inTurn('slow', task('photo 2')),
    inTurn('quick', task('receipt 1'), dismiss),
    inTurn('quick', task('receipt 2'), dismiss),
  ]);
  const whole = (name) => [name, `${name} done`];
  expect(log).toEqual([
    ...['photo 1', 'receipt 1', 'receipt 2'].flatMap(whole),
    'dismissed',
    ...['photo 2', 'check'].flatMap(whole),
  ]);
});

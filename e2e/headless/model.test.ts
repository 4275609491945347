import {HOUR, MINUTE, SECOND, toIsoTime} from '@safety/core';
import fc from 'fast-check';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from 'vitest';

import {clock, closePhones, pair, server, until} from './phone.ts';

const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({kind: fc.constant(kind), ...fields}),
});
const who = fc.constantFrom('sender', 'watcher');

const steps = fc.array(
  fc.oneof(
    step(8, 'tap', {
      mode: fc.constant('active'),
      minutes: fc.constantFrom(60, 180, 1440),
    }),
    step(4, 'tap', {
      mode: fc.constant('sleep'),
      minutes: fc.constantFrom(240, 510, 720),
    }),
    step(6, 'wait', {minutes: fc.constantFrom(1, 59, 60, 61, 240)}),
    step(6, 'trouble', {
      fate: fc.constantFrom(
        'lost',
        'replyLost',
        'held',
        'replyHeld',
        'loginPage',
      ),
    }),
    step(3, 'repeat', {index: fc.nat()}),
    step(2, 'release'),
    step(3, 'offline', {who}),
    step(3, 'online', {who}),
    step(4, 'restartApp', {who}),
    step(1, 'restartServer'),
  ),
  {minLength: 12, maxLength: 24},
);
const clockError = fc.constantFrom(0, 7 * HOUR, -7 * HOUR);

const play = async (script, senderError, watcherError) => {
  const {a, ...phones} = await pair(
    {clockErrorMs: senderError},
    {clockErrorMs: watcherError},
  );
  const {sender, watcher} = phones;
  // The model: the latest tap, and the true deadline of every tap.
  let latest = null;
  const deadlines = new Map();

  const actions = {
    async tap({mode, minutes}) {
      sender.checkIn({mode, durationMinutes: minutes});
      const {id} = sender.card().checkIn;
      deadlines.set(id, clock() + minutes * MINUTE);
      latest = {
        id,
        mode,
        startedAt: toIsoTime(clock()),
        expiresAt: toIsoTime(deadlines.get(id)),
      };
      await sender.account().store.save('outbox');
    },
    wait: ({minutes}) => clock.advance(minutes * MINUTE),
    trouble: ({fate}) => sender.network.treat(/POST \/check-ins/, fate),
    repeat({index}) {
      const taps = sender.network.delivered.filter(
        ({call}) => call === 'POST /check-ins',
      );
      return taps[index % taps.length]?.repeat();
    },
    release: () => sender.network.release(),
    offline: ({who: name}) => phones[name].network.goDown(),
    online({who: name}) {
      phones[name].network.isUp = true;
      phones[name].foreground();
    },
    restartApp: ({who: name}) => phones[name].restart(),
    restartServer: () => server.restart(),
  };

  const views = () => [
    [sender, sender.card()],
    [watcher, watcher.friend(a)],
  ];
  const expectNoFalseSafe = () => {
    for (const [phone, facts] of views()) {
      if (!['safe', 'sleeping'].includes(phone.statusOf(facts))) continue;
      expect(clock()).toBeLessThan(deadlines.get(facts.checkIn.id));
    }
  };

  await Promise.all(
    [sender, watcher].map(phone => phone.account().store.save('friends')),
  );
  for (const next of script) {
    clock.advance(SECOND);
    await actions[next.kind](next);
    expectNoFalseSafe();
    await sleep(10);
    expectNoFalseSafe();
  }

  await Promise.all([sender.reconnect(), watcher.reconnect()]);
  await until(async () => {
    const stored = (await a.get('/status')).body;
    expect(sender.card().sendState).toBe('sent');
    expect(stored.checkIn).toEqual(latest && expect.objectContaining(latest));
    for (const [phone, facts] of views()) {
      expect(facts.checkIn).toEqual(stored.checkIn);
      expect(phone.statusOf(facts)).toBe(stored.status);
    }
  });
};

test('after any mix of taps and faults everyone agrees, and Safe never outlives a deadline', async () => {
  await fc.assert(
    fc
      .asyncProperty(steps, clockError, clockError, play)
      .afterEach(closePhones),
    {seed: 2027, numRuns: 20, endOnFailure: true},
  );
}, 180_000);

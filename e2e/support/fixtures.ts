// Each test gets its own server, database and clock, and opens phones on it.
// They run app/dist, or the `expo export --platform web` folder in WEB_ROOT:
//   WEB_ROOT=<folder> npx playwright test <spec> --output <another folder>
import {test as base, expect} from '@playwright/test';
import {fileURLToPath} from 'node:url';

import {
  type Person,
  type TestClock,
  type TestServer,
  createTestClock,
  startTestServer,
} from '../../server/src/testing/index.ts';
import {type Phone, type PhoneOptions, openPhone} from './phone.ts';

export {expect};
export * from './phone.ts';

/** 10:00 in Bahrain, where the phones are unless a test says otherwise. */
export const START = Date.parse('2027-01-06T07:00:00Z');

export const WEB_ROOT =
  process.env.WEB_ROOT ??
  fileURLToPath(new URL('../../app/dist', import.meta.url));

export type World = {
  server: TestServer;
  clock: TestClock;
  serverLog: string[];
  /** Opens the app signed in as this person, or signed out for null. */
  open(person: Person | null, options?: PhoneOptions): Promise<Phone>;
  /** Moves the server's clock and every phone's together. */
  advance(ms: number): Promise<void>;
  /** Stops every clock at one instant. Timers still run. */
  freeze(): Promise<void>;
};

export const test = base.extend<{world: World; samples: boolean}>({
  samples: [false, {option: true}],
  world: async ({browser, samples}, use) => {
    const running = createTestClock({start: START, running: true});
    let frozenAt = null;
    const clock = Object.assign(() => frozenAt ?? running(), {
      advance: running.advance,
    });
    const serverLog: string[] = [];
    const server = await startTestServer({
      clock,
      samples,
      webRoot: WEB_ROOT,
      logStream: {write: line => void serverLog.push(line)},
    });
    const phones: Phone[] = [];

    await use({
      server,
      clock,
      serverLog,
      async open(person, options) {
        const phone = await openPhone(
          browser,
          server.url,
          clock,
          person,
          options,
        );
        phones.push(phone);
        return phone;
      },
      async freeze() {
        frozenAt = clock();
        await Promise.all(
          phones.map(({context}) => context.clock.setFixedTime(frozenAt)),
        );
      },
      async advance(ms) {
        clock.advance(ms);
        await Promise.all(
          phones.map(({context}) => context.clock.fastForward(ms)),
        );
      },
    });

    await Promise.all(phones.map(({context}) => context.close()));
    await server.close();
    expect(phones.flatMap(phone => phone.crashes)).toEqual([]);
  },
});

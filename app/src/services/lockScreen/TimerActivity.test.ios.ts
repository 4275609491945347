import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import {liveActivityLayouts, phone} from 'src/testing/nativeMocks';
import {lockScreenTimer} from 'src/testing/nativeMocks/samples';

import {lockScreen} from '.';

// The layout runs here as on a phone: as a string, in expo-widgets' runtime.
const runtime = vm.createContext({console});

beforeAll(() => {
  const widgets = path.dirname(require.resolve('expo-widgets/package.json'));
  const app = path.dirname(require.resolve('../../../package.json'));
  const folder = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundle = path.join(folder, 'runtime.js');
  try {
    execFileSync(
      process.execPath,
      [`${widgets}/scripts/build-bundle.mjs`, app, '--bundle-output', bundle],
      {
        env: {...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1'},
        stdio: 'pipe',
      },
    );
    vm.runInContext(readFileSync(bundle, 'utf8'), runtime);
  } finally {
    rmSync(folder, {recursive: true});
  }
  const layout = liveActivityLayouts.get('CheckInTimer');
  vm.runInContext(`globalThis.__expoWidgetLayout = (${layout})`, runtime);
}, 300_000);

const flatten = node =>
  node?.type ? [node, ...[node.props.children].flat(2).flatMap(flatten)] : [];

const render = async (timer, isStale) => {
  await lockScreen.set(timer);
  const [{props}] = phone.liveActivities.shown;
  const sections = runtime.__expoWidgetRender(props, {isStale});
  const nodes = Object.values(sections).flatMap(flatten);
  const valuesOf = name => [
    ...new Set(nodes.flatMap(node => node.props[name] ?? [])),
  ];
  return {sections, valuesOf};
};

test.each([
  ['safe', 'Safe', 'checkmark.circle.fill'],
  ['sleeping', 'Sleeping', 'moon.fill'],
])('%s shows its word, icon and countdown', async (tone, title, icon) => {
  const timer = lockScreenTimer('11:00', 3, {tone, title});
  const {sections, valuesOf} = await render(timer, false);
  expect(valuesOf('text')).toEqual([title, 'Check in by 11:00']);
  expect(valuesOf('systemName')).toEqual([icon]);
  for (const section of [sections.banner, sections.compactTrailing]) {
    expect(flatten(section).at(-1).props).toMatchObject({
      timerInterval: {lower: timer.startedAt, upper: timer.expiresAt},
      countsDown: true,
    });
  }
});

test.each([
  [3, 'Check-in was due 11:00'],
  [24, 'Open the app to see your timer'],
])('a stale %i h timer says only "%s"', async (hours, text) => {
  const {valuesOf} = await render(lockScreenTimer('11:00', hours), true);
  expect(valuesOf('text')).toEqual([text]);
  expect(valuesOf('systemName')).toEqual(['clock']);
  expect(valuesOf('timerInterval')).toEqual([]);
});

import {idSchema} from '@safety/core';
import {Platform} from 'react-native';
import {killApp, phone, setAppState, setNetwork} from 'src/testing/nativeMocks';

let services;
const launch = () => {
  killApp();
  ({services} = jest.requireActual('.'));
};
beforeEach(launch);

describe('the token', () => {
  test('stays on this device only, until it is cleared', async () => {
    await services.tokenStorage.write('secret');
    expect([...phone.keychain.items.values()]).toMatchObject([
      {accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    ]);
    expect([...phone.storage.values()].join()).not.toContain('secret');
    launch();
    expect(await services.tokenStorage.read()).toBe('secret');
    await services.tokenStorage.clear();
    expect(await services.tokenStorage.read()).toBeNull();
  });

  test('does not survive a reinstall', async () => {
    await services.tokenStorage.write('secret');
    phone.storage.clear();
    launch();
    expect(await services.tokenStorage.read()).toBeNull();
    expect(phone.keychain.items.size).toBe(0);
  });

  test("survives the removal of all the app's own keys", async () => {
    const {storage, tokenStorage} = services;
    await tokenStorage.write('secret');
    await storage.setItem('device:phone', '{}');
    await storage.removeItem('device:phone');
    expect(await tokenStorage.read()).toBe('secret');
  });

  test('is not reported missing when the keychain is locked', async () => {
    await services.tokenStorage.write('secret');
    phone.keychain.isLocked = true;
    await expect(services.tokenStorage.read()).rejects.toThrow('locked');
    phone.keychain.isLocked = false;
    expect(await services.tokenStorage.read()).toBe('secret');
  });
});

test('a system prompt is not a trip to the background', () => {
  const onChange = jest.fn();
  services.lifecycle.onForegroundChange(onChange);
  setAppState('inactive');
  expect(services.lifecycle.isForeground()).toBe(true);
  ['active', 'inactive', 'background', 'inactive', 'active'].forEach(
    setAppState,
  );
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('reachability asks our server, and a login page is no answer', async () => {
  const {reachabilityUrl, reachabilityMethod, reachabilityTest} =
    phone.reachability;
  expect(`${reachabilityMethod} ${reachabilityUrl}`).toBe(
    'HEAD https://safety.test/reachability',
  );
  expect(await reachabilityTest({status: 204})).toBe(true);
  expect(await reachabilityTest({status: 200})).toBe(false);
});

test('network changes are reported once each, and a silent server is not an offline phone', () => {
  const onChange = jest.fn();
  services.lifecycle.onNetworkChange(onChange);
  setNetwork({isInternetReachable: null});
  setNetwork({type: 'cellular'});
  setNetwork({isInternetReachable: false});
  setNetwork({type: 'none', isConnected: false});
  expect(onChange.mock.calls).toEqual([[true], [true], [true], [false]]);
});

test('ids are valid and distinct without a global crypto', () => {
  const spy = jest.replaceProperty(globalThis, 'crypto', undefined);
  const ids = [services.newId(), services.newId()];
  spy.restore();
  expect(new Set(ids.map(id => idSchema.parse(id))).size).toBe(2);
});

test("the phone's languages come in order", () => {
  phone.languages = ['ar', null, 'en'];
  expect(services.phoneLanguages()).toEqual(['ar', 'en']);
});

test('only Android claims a background connection', () => {
  expect(services.backgroundConnection.kind).toBe(
    Platform.select({android: 'service', ios: 'none'}),
  );
});

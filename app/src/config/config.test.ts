import {Platform} from 'react-native';

const load = (settings, extra = {}) => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({
    expoConfig: {version: '1.2.3', extra},
  }));
  const saved = {...process.env};
  Object.assign(process.env, settings);
  try {
    return jest.requireActual('.');
  } finally {
    Object.assign(process.env, saved);
  }
};

test('the server address loses its trailing slash', () => {
  const config = load({EXPO_PUBLIC_SERVER_URL: 'http://192.168.1.5:3000/'});
  expect(config.serverUrl).toBe('http://192.168.1.5:3000');
  expect(config.appVersion).toBe('1.2.3');
});

test.each(['', 'safety.example.org', 'https://'])(
  'a server address of "%s" is refused by name',
  EXPO_PUBLIC_SERVER_URL => {
    expect(() => load({EXPO_PUBLIC_SERVER_URL})).toThrow(
      'Set EXPO_PUBLIC_SERVER_URL',
    );
  },
);

test('only Android needs a map key', () => {
  expect(load({}).hasMapKey).toBe(Platform.OS === 'ios');
  expect(load({}, {hasAndroidMapKey: true}).hasMapKey).toBe(true);
});

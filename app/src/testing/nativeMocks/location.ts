import {phone} from './phone';

const permission = () => {
  const {permission: status, canAskAgain} = phone.location;
  return {
    status,
    granted: status === 'granted',
    // Only Android ever prompts twice.
    canAskAgain:
      status !== 'denied' || (canAskAgain && process.env.EXPO_OS === 'android'),
  };
};

export const locationModules = {
  'expo-location': () => ({
    Accuracy: jest.requireActual('expo-location/src/Location.types')
      .LocationAccuracy,
    getForegroundPermissionsAsync: async () => permission(),
    requestForegroundPermissionsAsync: async () => {
      const {status, granted, canAskAgain} = permission();
      if (!granted && canAskAgain) {
        phone.location.prompts += 1;
        phone.location.canAskAgain = status === 'undetermined';
        phone.location.permission = await phone.location.answer;
      }
      return permission();
    },
    getCurrentPositionAsync: async options => {
      const {fix, fixDelay, fixAge, requests} = phone.location;
      requests.push(options);
      if (!permission().granted) throw new Error('Not authorized');
      if (!fix) await new Promise(() => {});
      if (fixDelay) await new Promise(resolve => setTimeout(resolve, fixDelay));
      if (fix instanceof Error) throw fix;
      return {coords: fix, timestamp: Date.now() - fixAge};
    },
  }),
};

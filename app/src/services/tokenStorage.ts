import * as Keychain from 'react-native-keychain';

import {installFacts} from './installFacts';
import {oneAtATime} from './oneAtATime';
import type {TokenStorage} from './types';

const service = 'session';
const inTurn = oneAtATime();

const erase = async (): Promise<void> => {
  await Keychain.resetGenericPassword({service});
};

/** iOS keeps keychain items when an app is deleted, but not its other data. */
const eraseEarlierInstall = async (): Promise<void> => {
  if (await installFacts.read('ownsKeychain')) return;
  await erase();
  await installFacts.write('ownsKeychain');
};

export const tokenStorage: TokenStorage = {
  read: () =>
    inTurn(async () => {
      await eraseEarlierInstall();
      const entry = await Keychain.getGenericPassword({service});
      return entry ? entry.password : null;
    }),
  write: token =>
    inTurn(async () => {
      await eraseEarlierInstall();
      const saved = await Keychain.setGenericPassword(service, token, {
        service,
        // Readable while locked and without a prompt, for background retries.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain did not store the session.');
    }),
  clear: () => inTurn(erase),
};

import type {RequestIdentity, SignInButton} from './types';

// The browser's version. Phones have their own files.

export const PlatformSignInButton: SignInButton = null;

export const requestIdentity: RequestIdentity = async () => {
  throw new Error('A browser has no platform sign-in.');
};

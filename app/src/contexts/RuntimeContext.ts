import {createContext, useContext} from 'react';
import type {Account} from 'src/sync/account';
import type {Runtime} from 'src/sync/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountContext = createContext<Account | null>(null);

export const useRuntime = (): Runtime => {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext');
  return runtime;
};

/** For screens that exist only while someone is signed in. */
export const useAccount = (): Account => {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount needs a signed-in account');
  return account;
};

export const useIsSignedIn = (): boolean => useContext(AccountContext) !== null;

import NetInfo from '@react-native-community/netinfo';
import {MINUTE, SECOND} from '@safety/core';
import {serverUrl} from 'src/config';

import type {Lifecycle} from './types';

// By default NetInfo asks Google every minute. The socket notices a lost
// server by itself, so a rare question to our own server is enough.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/reachability`,
  reachabilityMethod: 'HEAD',
  reachabilityTest: async response => response.status === 204,
  reachabilityLongTimeout: 15 * MINUTE,
  reachabilityShortTimeout: 20 * SECOND,
  useNativeReachability: false,
});

/** Also reports the present state, soon after subscribing. */
export const onNetworkChange: Lifecycle['onNetworkChange'] = listener => {
  let lastReport: string | undefined;
  return NetInfo.addEventListener(state => {
    // A server that does not answer is no reason to call the phone offline.
    const isOnline = state.isConnected !== false;
    const isAnswered = state.isInternetReachable !== false;
    // A move from Wi-Fi to mobile data is news; signal strength is not.
    const report = isOnline ? `${state.type} ${isAnswered}` : 'offline';
    if (report === lastReport) return;
    lastReport = report;
    listener(isOnline);
  });
};

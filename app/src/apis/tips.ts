import {type Profile, profileSchema, trialReceiptSchema} from '@safety/core';

import type {Http} from './client';

export const postTip = (http: Http, receipt: string): Promise<Profile> =>
  http({method: 'POST', path: '/tips', body: {receipt}, reply: profileSchema});

export const postTrialReceipt = (
  http: Http,
  action: 'purchase' | 'restore',
): Promise<{receipt: string | null}> =>
  http({
    method: 'POST',
    path: '/trial/receipts',
    body: {action},
    reply: trialReceiptSchema,
  });

import {z} from 'zod';

export const idSchema = z.guid('must be a UUID').toLowerCase();
export const timeSchema = z.iso.datetime({
  offset: true,
  error: 'must be an ISO 8601 time',
});
/** Rises with every change, so that a client can ignore anything older. */
export const versionSchema = z.number();

export const refusalSchema = z.object({code: z.string(), message: z.string()});
export type Refusal = z.infer<typeof refusalSchema>;

export const SERVER_TIME_HEADER = 'server-time';

export type RefusalCode =
  | 'invalid_request'
  | 'too_large'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'rate_limited'
  | 'unavailable'
  | 'identity_invalid'
  | 'name_required'
  | 'code_invalid'
  | 'own_code'
  | 'already_connected'
  | 'friend_limit'
  | 'too_many_attempts'
  | 'nudge_too_soon'
  | 'alert_too_soon'
  | 'receipt_invalid'
  | 'tips_unavailable';

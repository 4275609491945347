import {z} from 'zod';

import {personStatusSchema} from './checkIn.ts';
import {idSchema, timeSchema, versionSchema} from './common.ts';

export const friendListSchema = z.object({
  friends: z.array(personStatusSchema),
  /** Rises when a friend is added or removed. */
  version: versionSchema,
});
export type FriendList = z.infer<typeof friendListSchema>;

/** `version` is that of the receiver's list once the friend was gone. */
export const friendRemovalSchema = z.object({
  userId: idSchema,
  version: versionSchema,
});
export type FriendRemoval = z.infer<typeof friendRemovalSchema>;

export const friendCodeSchema = z.object({
  code: z.string(),
  expiresAt: timeSchema,
});
export type FriendCode = z.infer<typeof friendCodeSchema>;

export const redeemRequestSchema = z.object({code: z.string().max(64)});

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(['overdue', 'all_clear', 'nudge', 'friend_joined']),
  aboutUserId: idSchema,
  aboutName: z.string(),
  /** For an all-clear, the overdue notice or the alert that it ends. */
  clearsId: idSchema.nullable(),
  createdAt: timeSchema,
  acknowledgedAt: timeSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeListSchema = z.object({notices: z.array(noticeSchema)});

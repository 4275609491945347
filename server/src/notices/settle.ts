import {and, eq} from 'drizzle-orm';

import {profiles} from '../account/tables.ts';
import type {Change} from '../realtime/commitThenEmit.ts';
import {type LockedPerson, readFriendIds} from '../status/person.ts';
import {planNotice} from './plan.ts';
import {sendNotice} from './send.ts';
import {notices} from './tables.ts';

/**
 * Sends the all-clear that a locked person's new state calls for, and sets
 * their next deadline. Overdue notices are left to the deadline worker.
 */
export const settleNotices = async (
  change: Change,
  person: LockedPerson,
  now: number,
  endedAlertId?: string | null,
): Promise<void> => {
  const {send, dueAt} = planNotice(person, now);
  const isCleared = send === 'all_clear';
  await change.db
    .update(profiles)
    .set({
      noticeDueAt: send === 'overdue' ? new Date(now) : dueAt,
      reportedOverdue: person.reportedOverdue && !isCleared,
    })
    .where(eq(profiles.id, person.userId));

  const told = isCleared
    ? await change.db
        .delete(notices)
        .where(
          and(
            eq(notices.aboutUserId, person.userId),
            eq(notices.kind, 'overdue'),
          ),
        )
        .returning()
    : [];

  // When both end at once, the alert's all-clear stands for the two.
  const clearsId = endedAlertId ?? told[0]?.id;
  if (!clearsId) return;
  const recipientIds = endedAlertId
    ? await readFriendIds(change, person.userId)
    : told.map(({recipientId}) => recipientId);
  await sendNotice(change, recipientIds, 'all_clear', person, now, {clearsId});
};

import {
  LIMITS,
  type Message,
  type ModerationQueue,
  PAGE_SIZES,
  type Verdict,
} from '@safety/core';
import {type SQL, and, eq, not, sql} from 'drizzle-orm';

import {profiles} from '../account/tables.ts';
import {findEntry, nextVersion, refuse, staleEdit} from '../admin/edits.ts';
import {readPage} from '../admin/paging.ts';
import type {Context} from '../context.ts';
import type {Store} from '../db/database.ts';
import {notFound} from '../http/refusal.ts';
import {
  MESSAGE_COLUMNS,
  WITH_AUTHOR,
  readMessage,
  toMessage,
} from './messages.ts';
import {announceHidden, announceQueueChange, roomOf} from './rooms.ts';
import {messages, reports, threads} from './tables.ts';

type Row = typeof messages.$inferSelect;

const openReportsOn = (id: string | typeof messages.id): SQL | undefined =>
  and(eq(reports.messageId, id), not(reports.dismissed));

/** The lock makes reports and verdicts on one message take turns. */
const lockMessage = async (store: Store, id: string): Promise<Row> => {
  const row = await findEntry(store, messages, id, 'update');
  if (!row) throw notFound('message');
  return row;
};

const setState = async (
  store: Store,
  {id, text, version}: Row,
  state: Row['state'],
  now: number,
): Promise<Message> => {
  await store.db
    .update(messages)
    .set({
      state,
      text: state === 'removed' ? '' : text,
      version: nextVersion(version, now),
    })
    .where(eq(messages.id, id));
  return readMessage(store, id);
};

const announce = (context: Context, message: Message | null): void => {
  if (!message) return;
  if (message.hidden) announceHidden(context, message);
  else {
    context.realtime
      .toRoom(roomOf(message.threadId))
      .emit('message:new', message);
  }
  announceQueueChange(context);
};

export const reportMessage = async (
  context: Context,
  reporterId: string,
  messageId: string,
): Promise<void> => {
  const hidden = await context.transaction(async store => {
    const row = await lockMessage(store, messageId);
    if (row.authorId === reporterId) {
      throw refuse(422, 'own_message', 'You cannot report your own message');
    }
    const now = context.clock();
    await store.db
      .insert(reports)
      .values({messageId, reporterId, createdAt: new Date(now)})
      .onConflictDoNothing();
    const count = await store.db.$count(reports, openReportsOn(messageId));
    return row.state === 'visible' && count >= LIMITS.reportsToHide
      ? setState(store, row, 'hidden', now)
      : null;
  });
  announce(context, hidden);
};

export const listQueue = async (
  {db}: Context,
  before: number | undefined,
): Promise<ModerationQueue> => {
  const query = db
    .select({
      ...MESSAGE_COLUMNS,
      threadTitle: threads.title,
      reportCount: db.$count(reports, openReportsOn(messages.id)),
    })
    .from(messages)
    .innerJoin(profiles, WITH_AUTHOR)
    .innerJoin(threads, eq(threads.id, messages.threadId));
  const {rows, next} = await readPage(query, {
    position: messages.position,
    size: PAGE_SIZES.messages,
    before,
    // Not a parameter, so that the planner can use the partial index.
    only: sql`${messages.state} = 'hidden'`,
  });
  return {
    messages: rows.map(({threadTitle, reportCount, ...row}) => ({
      ...toMessage(row),
      threadTitle,
      reportCount,
    })),
    next,
  };
};

export const judgeMessage = async (
  context: Context,
  id: string,
  {verdict, version}: Verdict,
): Promise<void> => {
  const state = verdict === 'restore' ? 'visible' : 'removed';
  const changed = await context.transaction(async store => {
    const row = await lockMessage(store, id);
    if (row.state === state) return null;
    if (row.state === 'removed' || row.version !== version) throw staleEdit();
    await store.db
      .update(reports)
      .set({dismissed: true})
      .where(eq(reports.messageId, id));
    return setState(store, row, state, context.clock());
  });
  announce(context, changed);
};

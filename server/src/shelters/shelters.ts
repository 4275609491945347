import {
  PAGE_SIZES,
  type Removal,
  type Shelter,
  type ShelterFields,
  type ShelterList,
} from '@safety/core';
import {sql} from 'drizzle-orm';

import {
  type Saved,
  deleteUnlessStale,
  findEntry,
  insertOnce,
  updateUnlessStale,
} from '../admin/edits.ts';
import {readPage} from '../admin/paging.ts';
import type {Context} from '../context.ts';
import type {Store} from '../db/database.ts';
import {notFound} from '../http/refusal.ts';
import {shelterList, shelters} from './tables.ts';

type Row = typeof shelters.$inferSelect;

const toShelter = (row: Row): Shelter => ({
  ...row,
  updatedAt: row.updatedAt.toISOString(),
});

export const listShelters = async (
  {db}: Context,
  which: 'verified' | 'all',
  before: number | undefined,
): Promise<ShelterList> => {
  // Read first, so that the rows are never older than the version claims.
  const [list] = await db.select().from(shelterList);
  const {rows, next} = await readPage(db.select().from(shelters), {
    position: shelters.position,
    size: PAGE_SIZES.shelters,
    before,
    only: which === 'all' ? undefined : sql`${shelters.verified}`,
  });
  return {shelters: rows.map(toShelter), next, version: list?.version ?? 0};
};

export const readShelter = async (
  context: Context,
  id: string,
): Promise<Shelter> => {
  const row = await findEntry(context, shelters, id);
  if (!row) throw notFound('shelter');
  return toShelter(row);
};

const changeList = async <Result>(
  {transaction, clock, realtime}: Context,
  write: (store: Store, now: number) => Promise<Result>,
): Promise<Result> => {
  const result = await transaction(async store => {
    const now = clock();
    await store.db
      .insert(shelterList)
      .values({version: now})
      .onConflictDoUpdate({
        target: shelterList.singleton,
        set: {version: sql`greatest(${shelterList.version} + 1, ${now})`},
      });
    return write(store, now);
  });
  realtime.toAdmins().emit('admin:changed', 'shelters');
  return result;
};

/** Members hear nothing of an unverified shelter, except that it is gone. */
const announce = (
  {realtime}: Context,
  {row, before, hasChanged}: Saved<Row>,
): Shelter => {
  const shelter = toShelter(row);
  if (hasChanged && row.verified) {
    realtime.toAll().emit('shelter:update', shelter);
  } else if (before?.verified) {
    realtime
      .toAll()
      .emit('shelter:removed', {id: row.id, version: row.version});
  }
  return shelter;
};

export const createShelter = async (
  context: Context,
  fields: ShelterFields & {id?: string},
): Promise<Shelter> =>
  announce(
    context,
    await changeList(context, (store, now) =>
      insertOnce(store, shelters, fields, {updatedAt: new Date(now)}, now),
    ),
  );

export const editShelter = async (
  context: Context,
  edit: ShelterFields & Removal,
): Promise<Shelter> =>
  announce(
    context,
    await changeList(context, (store, now) =>
      updateUnlessStale(store, shelters, edit, {updatedAt: new Date(now)}, now),
    ),
  );

export const deleteShelter = async (
  context: Context,
  target: Removal,
): Promise<Removal> => {
  const {row, removal} = await changeList(context, (store, now) =>
    deleteUnlessStale(store, shelters, target, now),
  );
  if (row?.verified) context.realtime.toAll().emit('shelter:removed', removal);
  return removal;
};

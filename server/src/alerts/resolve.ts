import type {Alert} from '@safety/core';
import {and, eq, isNull, lte} from 'drizzle-orm';

import type {Store} from '../db/database.ts';
import type {LockedPerson} from '../status/person.ts';
import {alerts, earlyResolutions} from './tables.ts';

/** Resolves all that arrived up to `through`. Returns the alert still live. */
export const resolveAlertsThrough = async (
  {db}: Store,
  {userId, alert}: LockedPerson,
  through: Date | null,
  now: number,
): Promise<Alert | null> => {
  if (!through) return alert;
  await db
    .update(alerts)
    .set({resolvedAt: new Date(now)})
    .where(
      and(
        eq(alerts.senderId, userId),
        lte(alerts.createdAt, through),
        isNull(alerts.resolvedAt),
      ),
    );
  return alert && new Date(alert.createdAt) > through ? alert : null;
};

/** Resolves the named alert and earlier ones. Returns the alert still live. */
export const resolveNamedAlert = async (
  store: Store,
  person: LockedPerson,
  alertId: string,
  now: number,
): Promise<Alert | null> => {
  const {userId: senderId, alert} = person;
  const [named] = await store.db
    .select()
    .from(alerts)
    .where(and(eq(alerts.senderId, senderId), eq(alerts.id, alertId)));
  if (named?.resolvedAt) return alert;
  if (named) return resolveAlertsThrough(store, person, named.createdAt, now);

  // Nothing is resolved until it arrives, so a wrong id cannot hide an alert.
  await store.db
    .insert(earlyResolutions)
    .values({
      senderId,
      alertId,
      resolvesThrough: alert && new Date(alert.createdAt),
      createdAt: new Date(now),
    })
    .onConflictDoNothing();
  return alert;
};

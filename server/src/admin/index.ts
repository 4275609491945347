// The entry points of shelters, news, threads and their admin routes. Tables go
// in `src/<subject>/tables.ts`, where drizzle-kit finds them.
import type {Context} from '../context.ts';
import type {Store} from '../db/database.ts';
import type {Scopes} from '../http/scopes.ts';
import type {MemberSocket} from '../realtime/realtime.ts';
import type {SamplePeople} from '../trial/samples.ts';

export const addCommunityRoutes = (
  _scopes: Scopes,
  _context: Context,
): void => {};

/** Runs for each signed-in socket. A handler that throws ends the process. */
export const handleCommunityEvents = (
  _socket: MemberSocket,
  _context: Context,
): void => {};

/** Runs at every start of a trial with samples, so it must be safe to repeat. */
export const addCommunitySamples = async (
  _context: Context,
  _people: SamplePeople,
): Promise<void> => {};

/**
 * Runs in the transaction that deletes an account, just before the profile
 * goes. The function that it returns runs after the commit, to emit.
 */
export const leaveCommunity =
  async (
    _store: Store,
    _context: Context,
    _userId: string,
  ): Promise<() => void> =>
  () => {};

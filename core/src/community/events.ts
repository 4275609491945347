import type {Removal} from './lists.ts';
import type {Article} from './news.ts';
import type {Shelter} from './shelters.ts';
import type {Message, Thread} from './threads.ts';

export type AdminList = 'shelters' | 'moderation';

export type CommunityServerEvents = {
  'shelter:update': (shelter: Shelter) => void;
  /** Deleted, or no longer verified. */
  'shelter:removed': (removal: Removal) => void;
  /** Published, or raised to breaking. */
  'article:new': (article: Article) => void;
  'article:update': (article: Article) => void;
  'article:removed': (removal: Removal) => void;
  'thread:update': (thread: Thread) => void;
  'thread:removed': (removal: Removal) => void;
  /** Posted or restored. Sent to those who joined its thread. */
  'message:new': (message: Message) => void;
  'message:hidden': (removal: Removal & {threadId: string}) => void;
  /** Tells admins which of their lists to fetch again. */
  'admin:changed': (list: AdminList) => void;
};

export type CommunityClientEvents = {
  /** A socket follows one thread, so this leaves the one before. */
  'thread:join': (threadId: string, onJoined: () => void) => void;
  'thread:leave': (threadId: string) => void;
};

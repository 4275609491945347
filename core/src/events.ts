import type {
  CommunityClientEvents,
  CommunityServerEvents,
} from './community/index.ts';
import type {AlertReach, ReceivedAlert} from './schemas/alerts.ts';
import type {PersonStatus} from './schemas/checkIn.ts';
import type {FriendRemoval, Notice} from './schemas/friends.ts';

export type ServerEvents = CommunityServerEvents & {
  'friend:status': (person: PersonStatus) => void;
  'friend:removed': (removal: FriendRemoval) => void;
  'alert:new': (alert: ReceivedAlert) => void;
  'alert:seen': (reach: AlertReach) => void;
  'notice:new': (notice: Notice) => void;
};

export type ClientEvents = CommunityClientEvents & {
  'alert:ack': (alertId: string) => void;
  'notice:ack': (noticeId: string) => void;
  /** Answered at once, so that the app can tell a live socket from a dead one. */
  'connection:probe': (answer: () => void) => void;
};

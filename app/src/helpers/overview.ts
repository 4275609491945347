import type {PersonStatus, Status} from '@safety/core';

export type Section = 'attention' | 'checkedIn' | 'rest';
export type Entry = {person: PersonStatus; status: Status; section: Section};

const deadlineOf = ({checkIn}: PersonStatus) =>
  checkIn ? Date.parse(checkIn.expiresAt) : 0;

const newestAlertFirst = ({alert}: PersonStatus) =>
  alert ? -Date.parse(alert.createdAt) : 0;

/** Worst first. Within a group, the lower `order` comes first. */
const GROUPS = {
  alert: {section: 'attention', order: newestAlertFirst},
  overdue: {section: 'attention', order: deadlineOf},
  safe: {section: 'checkedIn', order: deadlineOf},
  sleeping: {section: 'checkedIn', order: deadlineOf},
  onBreak: {section: 'rest', order: deadlineOf},
  unknown: {section: 'rest', order: deadlineOf},
} as const;
const RANKS = Object.keys(GROUPS);

export const arrangeFriends = (
  people: PersonStatus[],
  statuses: Status[],
): Entry[] =>
  people
    .map((person, index) => {
      const status = statuses[index] ?? 'unknown';
      const isOnBreak =
        status === 'overdue' && person.checkIn?.reason === 'taking_a_break';
      const group = isOnBreak ? 'onBreak' : status;
      const {section, order} = GROUPS[group];
      const rank = RANKS.indexOf(group);
      return {person, status, section, rank, order: order(person)};
    })
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        a.order - b.order ||
        (a.person.userId < b.person.userId ? -1 : 1),
    );

export const FILTERS = {
  all: (): boolean => true,
  attention: (entry: Entry): boolean => entry.section === 'attention',
  safe: (entry: Entry): boolean => entry.status === 'safe',
  sleeping: (entry: Entry): boolean => entry.status === 'sleeping',
};
export type Filter = keyof typeof FILTERS;

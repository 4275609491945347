import {
  type FriendCode,
  type FriendList,
  type FriendRemoval,
  type Notice,
  type PersonStatus,
  friendCodeSchema,
  friendListSchema,
  friendRemovalSchema,
  noticeListSchema,
  personStatusSchema,
} from '@safety/core';

import type {Http} from './client';

export const getFriends = (http: Http): Promise<FriendList> =>
  http({method: 'GET', path: '/friends', reply: friendListSchema});

export const postFriendCode = (http: Http): Promise<FriendCode> =>
  http({method: 'POST', path: '/friend-codes', reply: friendCodeSchema});

export const postFriend = (http: Http, code: string): Promise<PersonStatus> =>
  http({
    method: 'POST',
    path: '/friends',
    body: {code},
    reply: personStatusSchema,
  });

export const deleteFriend = (
  http: Http,
  userId: string,
): Promise<FriendRemoval> =>
  http({
    method: 'DELETE',
    path: `/friends/${userId}`,
    reply: friendRemovalSchema,
  });

export const postNudge = (http: Http, userId: string): Promise<void> =>
  http({method: 'POST', path: `/friends/${userId}/nudges`});

export const getNotices = (http: Http): Promise<{notices: Notice[]}> =>
  http({method: 'GET', path: '/notices', reply: noticeListSchema});

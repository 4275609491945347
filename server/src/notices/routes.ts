import {noticeListSchema} from '@safety/core';

import type {Context} from '../context.ts';
import type {Scopes} from '../http/scopes.ts';
import {listNotices} from './list.ts';

export const addNoticeRoutes = ({member}: Scopes, context: Context): void => {
  member.get(
    '/notices',
    {schema: {response: {200: noticeListSchema}}},
    async ({account}) => ({
      notices: await listNotices(context, account.userId),
    }),
  );
};

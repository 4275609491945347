/* eslint-disable @typescript-eslint/no-require-imports -- keeps the editors and their form library out of start-up */
import type {Article, Shelter, Thread} from '@safety/core';

import {adminOnly} from './screens/admin/adminOnly';
import {ArticleScreen} from './screens/news/ArticleScreen';
import {NewsScreen} from './screens/news/NewsScreen';
import {ThreadScreen} from './screens/news/thread/ThreadScreen';
import type {Screens} from './stack';

export type AdminSection = 'news' | 'threads' | 'shelters' | 'reports';

export type CommunityRoutes = {
  News: undefined;
  Article: {articleId: string};
  Thread: {threadId: string};
  Admin: undefined;
  AdminList: {section: AdminSection};
  // An editor takes its entry as it was on screen, or none to make a new one.
  ArticleEditor: {article?: Article};
  ThreadEditor: {thread?: Thread; articleId?: string};
  ShelterEditor: {shelter?: Shelter};
};

export const communityScreens: Screens<keyof CommunityRoutes> = {
  News: NewsScreen,
  Article: ArticleScreen,
  Thread: ThreadScreen,
  Admin: adminOnly(() => require('./screens/admin/AdminScreen').AdminScreen),
  AdminList: adminOnly(
    () => require('./screens/admin/AdminListScreen').AdminListScreen,
  ),
  ArticleEditor: adminOnly(
    () => require('./screens/admin/ArticleEditor').ArticleEditor,
  ),
  ThreadEditor: adminOnly(
    () => require('./screens/admin/ThreadEditor').ThreadEditor,
  ),
  ShelterEditor: adminOnly(
    () => require('./screens/admin/ShelterEditor').ShelterEditor,
  ),
};

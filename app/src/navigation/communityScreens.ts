import type {Screens} from './stack';

export type CommunityRoutes = {
  Article: {articleId: string};
  Admin: undefined;
};

export const communityScreens: Partial<Screens<keyof CommunityRoutes>> = {};

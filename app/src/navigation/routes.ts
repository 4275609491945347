import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

import type {CommunityRoutes} from './communityScreens';
import type {KitRoutes} from './kitScreens';

export type TabRoutes = Record<
  'Home' | 'Friends' | 'Map' | 'Guides' | 'More',
  undefined
>;

export type Routes = CommunityRoutes &
  KitRoutes & {
    SignIn: undefined;
    /** The Guides tab's screen, opened from Sign-in. */
    Kit: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Friend: {userId: string};
    AddFriend: undefined;
    Reach: undefined;
  };

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}

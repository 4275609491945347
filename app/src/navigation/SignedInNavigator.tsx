import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import {AlertProvider} from 'src/contexts/AlertContext';
import {DialogProvider} from 'src/contexts/DialogContext';
import {SheetProvider} from 'src/contexts/SheetContext';
import {useNotificationTaps} from 'src/hooks/system/useNotificationTaps';

import {TabBar} from './TabBar';
import {communityScreens} from './communityScreens';
import {kitScreens} from './kitScreens';
import type {TabRoutes} from './routes';
import {AddFriendScreen} from './screens/friends/AddFriendScreen';
import {FriendScreen} from './screens/friends/FriendScreen';
import {FriendsScreen} from './screens/friends/FriendsScreen';
import {GuidesScreen} from './screens/guides/GuidesScreen';
import {HomeScreen} from './screens/home/HomeScreen';
import {MapScreen} from './screens/map/MapScreen';
import {MoreScreen} from './screens/more/MoreScreen';
import {ReachScreen} from './screens/more/ReachScreen';
import {ScreenStack} from './stack';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const NotificationTaps: FC = () => {
  useNotificationTaps();
  return null;
};

const Tabs: FC = () => (
  <>
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Friends" getComponent={() => FriendsScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Guides" getComponent={() => GuidesScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
    <NotificationTaps />
  </>
);

const SCREENS = {
  Tabs: () => Tabs,
  Friend: () => FriendScreen,
  AddFriend: () => AddFriendScreen,
  Reach: () => ReachScreen,
  ...communityScreens,
  ...kitScreens,
};

/** An alert covers a dialog, which covers a sheet, which covers the screens. */
export const SignedInNavigator: FC = () => (
  <AlertProvider>
    <DialogProvider>
      <SheetProvider>
        <ScreenStack screens={SCREENS} />
      </SheetProvider>
    </DialogProvider>
  </AlertProvider>
);

import type {FC} from 'react';
import {DialogProvider} from 'src/contexts/DialogContext';

import {kitScreens} from './kitScreens';
import {GuidesScreen} from './screens/guides/GuidesScreen';
import {SignInScreen} from './screens/sign-in/SignInScreen';
import {ScreenStack} from './stack';

const SCREENS = {
  SignIn: () => SignInScreen,
  Kit: () => GuidesScreen,
  ...kitScreens,
};

export const SignedOutNavigator: FC = () => (
  <DialogProvider>
    <ScreenStack screens={SCREENS} />
  </DialogProvider>
);

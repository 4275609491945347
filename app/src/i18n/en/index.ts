import {alerts} from './alerts';
import {checkIn} from './checkIn';
import {common} from './common';
import {community, communityErrors} from './community';
import {errors} from './errors';
import {friends} from './friends';
import {kit} from './kit';
import {more} from './more';
import {notifications} from './notifications';
import {signIn} from './signIn';

export const en = {
  ...common,
  ...signIn,
  ...checkIn,
  ...friends,
  ...alerts,
  ...notifications,
  ...more,
  ...community,
  ...kit,
  errors: {...errors, ...communityErrors},
};

import {phone} from './phone';

const EIGHT_HOURS = 8 * 60 * 60 * 1000;

/** Each Live Activity's layout by name, as the string that Babel made of it. */
export const liveActivityLayouts = new Map();

const contentOf = (props, staleDate) => ({
  props: JSON.parse(JSON.stringify(props)),
  staleAt: staleDate?.getTime(),
});

const handleOf = id => {
  const find = () => {
    const activity = phone.liveActivities.shown.find(other => other.id === id);
    if (!activity) throw new Error('LiveActivityNotFoundException');
    return activity;
  };
  return {
    getId: () => id,
    update: async (props, staleDate) =>
      void Object.assign(find(), contentOf(props, staleDate)),
    end: async policy => {
      const {shown} = phone.liveActivities;
      const activity = find();
      // Any other policy leaves it on the lock screen for hours.
      if (policy === 'immediate') shown.splice(shown.indexOf(activity), 1);
    },
  };
};

const factory = {
  start: (props, _url, staleDate) => {
    const {liveActivities} = phone;
    if (!liveActivities.areEnabled || phone.appState === 'background') {
      throw new Error('The Live Activity could not be started');
    }
    const id = `activity-${(liveActivities.starts += 1)}`;
    const startedAt = Date.now();
    liveActivities.shown.push({id, startedAt, ...contentOf(props, staleDate)});
    return handleOf(id);
  },
  // After eight hours iOS ends an activity: it is still shown, but not listed.
  getInstances: () =>
    phone.liveActivities.shown
      .filter(({startedAt}) => Date.now() - startedAt < EIGHT_HOURS)
      .map(({id}) => handleOf(id)),
};

export const liveActivityModules = {
  'expo-widgets': () => ({
    createLiveActivity: (name, layout) => {
      liveActivityLayouts.set(name, layout);
      return factory;
    },
  }),
  // Used only inside layouts, which run outside the app.
  '@expo/ui/swift-ui': () => ({}),
  '@expo/ui/swift-ui/modifiers': () => ({}),
};

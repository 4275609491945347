export const signIn = {
  signIn: {
    title: 'Know that your family is safe',
    subtitle:
      'Check in with a timer. Friends see your status and your city, never your exact location.',
    platformButton: 'Sign in with Google',
    ended: 'You were signed out. Sign in again, and anything unsent will go.',
    unavailable: 'Sign-in is not set up in this build of the app.',
    openKit: 'Guides and emergency numbers',
    smallPrint:
      'Free. Alerts go to your friends, not to the emergency services.',
    nameTitle: 'What do friends call you?',
    nameSubtitle: 'This is all that they see besides your status.',
    nameLabel: 'Display name',
    continue: 'Continue',
    trial: {
      title: 'Trial server',
      help: 'To be two people at once, open this address in a second window. Each window signs in by itself.',
      newPerson: 'Start as a new person',
      again: 'Sign back in as before',
      samples: 'Or be a sample person',
    },
  },
};

import {Linking} from 'react-native';

/** Rejects when nothing on the phone can open it. */
export const openUrl = async (url: string): Promise<void> => {
  await Linking.openURL(url);
};

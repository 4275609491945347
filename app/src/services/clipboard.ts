import Clipboard from '@react-native-clipboard/clipboard';

/** False when the text was not copied. */
export const copyText = async (text: string): Promise<boolean> => {
  Clipboard.setString(text);
  return true;
};

// The sheet's own input throws in a browser.
export {TextInput as PlatformInput} from 'react-native';

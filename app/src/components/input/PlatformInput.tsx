import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import type {FC} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

/** Inside a sheet, only the sheet's own input lifts it above the keyboard. */
export const PlatformInput: FC<TextInputProps> = props =>
  useBottomSheetInternal(true) ? (
    <BottomSheetTextInput {...props} />
  ) : (
    <TextInput {...props} />
  );

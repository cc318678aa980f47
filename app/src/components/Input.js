import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {TextInput} from 'react-native';

/** Inside a sheet, the sheet must know of the field to keep it above the keyboard. */
export function Input(props) {
  const isInSheet = Boolean(useBottomSheetInternal(true));
  return isInSheet ? (
    <BottomSheetTextInput {...props} />
  ) : (
    <TextInput {...props} />
  );
}

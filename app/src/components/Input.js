import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {TextInput} from 'react-native';
import {scaledText} from '../styles';

/** Inside a sheet, the sheet must know of the field to keep it above the keyboard. */
export function Input(props) {
  const Field = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  return <Field {...scaledText(props)} />;
}

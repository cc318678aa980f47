import {useImperativeHandle, useState} from 'react';
import {ScrollView, TextInput, View} from 'react-native';

// The real sheet opens only after native layout and animation, and the library's own mock is
// always open. This one shows its content between present() and dismiss().
export function BottomSheetModal({ref, children, onDismiss}) {
  const [isOpen, setIsOpen] = useState(false);
  function dismiss() {
    setIsOpen(false);
    onDismiss?.();
  }
  useImperativeHandle(ref, () => ({
    present: () => setIsOpen(true),
    dismiss,
    close: dismiss,
  }));
  return isOpen ? children : null;
}

export const BottomSheetModalProvider = ({children}) => children;
export const BottomSheetBackdrop = () => null;
export const useBottomSheetInternal = () => null;
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetView,
};

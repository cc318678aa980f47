import {
  BottomSheetScrollView,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {ScrollView} from 'react-native';

/** Inside a sheet, scrolling must share its gesture with dragging the sheet. */
export function SheetScroller(props) {
  const Scroller = useBottomSheetInternal(true)
    ? BottomSheetScrollView
    : ScrollView;
  return <Scroller keyboardShouldPersistTaps="handled" {...props} />;
}

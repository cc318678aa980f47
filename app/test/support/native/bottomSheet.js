// The real sheet is slow to draw here, so only sheet.test.js uses it. This one is always open.
const BottomSheet = ({children}) => children;

export default BottomSheet;
export const BottomSheetBackdrop = () => null;
export const useBottomSheetInternal = () => null;
export {ScrollView as BottomSheetScrollView} from 'react-native';

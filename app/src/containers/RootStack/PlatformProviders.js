import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';

export const InputProviders = ({children}) => (
  <GestureHandlerRootView>
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);

export {BottomSheetModalProvider as SheetProvider} from '@gorhom/bottom-sheet';

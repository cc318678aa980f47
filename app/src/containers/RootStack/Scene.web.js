import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';

const SHOWN = {flex: 1};
const COVERED = {flex: 1, visibility: 'hidden'};

/** A covered screen stays in the page, where the Tab key must not reach it. */
export const Scene = ({children}) => (
  <View style={useIsFocused() ? SHOWN : COVERED}>{children}</View>
);

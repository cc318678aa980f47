import {ScrollView} from 'react-native';

/** It takes the focus, so that a keyboard can scroll it. */
export const SheetScroller = props => <ScrollView tabIndex={0} {...props} />;
